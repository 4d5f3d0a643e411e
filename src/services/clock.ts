export interface ClockService {
  /** Epoch milliseconds. The user can set this clock, so it can jump in both directions. */
  getTimeMs(): number;
  /** Offset of the device's time zone at `timeMs`; east of Greenwich is positive. */
  getUtcOffsetMinutes(timeMs: number): number;
}
