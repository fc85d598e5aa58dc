export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  /** Minutes east of UTC in the phone's zone at `instantMs`. Cheap enough to call per photo. */
  getUtcOffsetMinutes(instantMs: number): number;
  uses24HourClock(): boolean;
  /** From 0 for Sunday to 6 for Saturday. */
  getFirstWeekday(): number;
  /** Calls `callback` once after `delayMs` on this clock. Returns a function that cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
