import type {CrashReporter} from '../../src/services/CrashReporter';

export class FakeCrashReporter implements CrashReporter {}
