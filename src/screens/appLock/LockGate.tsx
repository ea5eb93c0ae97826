import {type PropsWithChildren, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../context/ServicesProvider';
import {useAppSelector} from '../../store/hooks';
import {
  selectHasTimedOut,
  selectIsAppActive,
  selectIsLocked,
  selectIsLockEnabled,
  selectLockStatus,
} from '../../store/lock/lockSlice';
import {LockScreen} from './LockScreen';
import {PrivacyCover} from './PrivacyCover';
import {useAppStateSync} from './useAppStateSync';

/**
 * Mounts its children only after the first unlock. A later lock hides them without unmounting
 * them, so unsaved input survives.
 */
export const LockGate = ({children}: PropsWithChildren) => {
  const {screenPrivacy} = useServices();
  const status = useAppSelector(selectLockStatus);
  const isLocked = useAppSelector(selectIsLocked);
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const hasTimedOut = useAppSelector(selectHasTimedOut);
  const isAppActive = useAppSelector(selectIsAppActive);
  const isCovered =
    status === 'loading' || (status === 'unlocked' && !isAppActive);

  useAppStateSync();

  useEffect(() => {
    screenPrivacy.setContentHiddenInRecents(isLockEnabled);
  }, [isLockEnabled, screenPrivacy]);

  return (
    <>
      {(!isLocked || hasTimedOut) && (
        <View
          aria-hidden={isLocked}
          collapsable={false}
          style={[styles.content, isLocked && styles.hidden]}>
          {children}
        </View>
      )}
      {isLocked && !isCovered && <LockScreen />}
      {isCovered && <PrivacyCover />}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {display: 'none'},
});
