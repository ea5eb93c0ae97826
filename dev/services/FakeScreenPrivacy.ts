import type {ScreenPrivacy} from '../../src/services/ScreenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {}
