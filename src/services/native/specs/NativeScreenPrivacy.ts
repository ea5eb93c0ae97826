import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  setContentHiddenInRecents(isHidden: boolean): void;
}

/** Null on iOS: only Android implements this module. */
export default TurboModuleRegistry.get<Spec>('NativeScreenPrivacy');
