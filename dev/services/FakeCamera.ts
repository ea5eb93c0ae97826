import type {Camera} from '../../src/services/Camera';

export class FakeCamera implements Camera {}
