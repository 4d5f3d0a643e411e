import type { ClockService } from '~/services/clock';

export const clockService: ClockService = {
  getTimeMs: () => Date.now(),
  // getTimezoneOffset is positive west of Greenwich.
  getUtcOffsetMinutes: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
};
