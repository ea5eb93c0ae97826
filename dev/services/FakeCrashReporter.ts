import type {CrashReporter} from '../../src/services/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  recordError(error: unknown): void {
    this.errors.push(error);
  }
}
