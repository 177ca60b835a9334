const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const MINUTES_PATTERN = /^(\d+) ?(?:m|mins?|minutes?)?$/;
// A comma before three digits separates thousands, not decimals.
const HOURS_PATTERN = /^(\d*\.?\d+|\d*,\d{1,2}) ?(?:h|hrs?|hours?)?$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?(?:h|hrs?|hours?) ?(\d+) ?(?:m|mins?|minutes?)?$/;

/** `1h 30m`, `2h` or `45m` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** Hours rounded half up to 0.1, in integer arithmetic: `toFixed` rounds 0.15 down. */
export function formatHours(minutes: number): string {
  const tenths = Math.floor((minutes + 3) / 6);
  return `${Math.floor(tenths / 10)}.${tenths % 10}`;
}

/** `0:12:05` */
export function formatElapsedTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

/** Returns the minutes in `90`, `1:30`, `1h 30m`, `1.5h` or `1.5`, or null for any other text. */
export function parseDuration(text: string): number | null {
  const normalized = text.trim().toLowerCase();
  const bothParts = CLOCK_PATTERN.exec(normalized) ?? HOURS_AND_MINUTES_PATTERN.exec(normalized);
  if (bothParts) return Number(bothParts[1]) * 60 + Number(bothParts[2]);
  const minutes = MINUTES_PATTERN.exec(normalized)?.[1];
  if (minutes !== undefined) return Number(minutes);
  const hours = HOURS_PATTERN.exec(normalized)?.[1];
  return hours === undefined ? null : Math.round(Number(hours.replace(',', '.')) * 60);
}
