import type {Clock} from '../../backend/src/clock';

/** Follows the system clock until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedNow: Date | null = null;

  getNow(): Date {
    return this.fixedNow ?? new Date();
  }

  /** Pass null to follow the system clock again. */
  setNow(instant: string | Date | null): void {
    this.fixedNow = instant === null ? null : new Date(instant);
  }
}
