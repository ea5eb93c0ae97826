import type {ScreenPrivacy} from '../../src/services/ScreenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isContentHiddenInRecents = false;

  setContentHiddenInRecents(isHidden: boolean): void {
    this.isContentHiddenInRecents = isHidden;
  }
}
