import type { Clock } from '@treadcast/common';

/** Runs at normal speed from whatever time it was last set to. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(timeMs: number): void {
    this.offsetMs = timeMs - Date.now();
  }
}
