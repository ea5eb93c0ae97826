import type {CrashReporter} from '../CrashReporter';

export const crashReporter: CrashReporter = {};
