import type { CrashReporter } from '@treadcast/mobile/src/services/types';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];

  recordError(error: Error): void {
    this.errors.push(error);
  }
}
