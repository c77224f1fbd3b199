import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

/** An ISO date or epoch milliseconds. */
type Instant = string | number;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as a stopwatch: `00:30`, and `2:31:09` from one hour. */
export function formatDuration(durationS: number): string {
  // Sums of fractional intervals can fall a rounding error short of a whole second.
  const wholeS = Math.floor(durationS + 1e-6);
  const hours = Math.floor(wholeS / 3600);
  const minutesAndSeconds = [Math.floor(wholeS / 60) % 60, wholeS % 60].map(padTwoDigits).join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Follows the device's choice of a 12-hour or 24-hour clock. */
export function formatTimeOfDay(instant: Instant, { hasSeconds = false } = {}): string {
  return new Date(instant).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    second: hasSeconds ? '2-digit' : undefined,
  });
}

/** Example: `8 Jan, 17:21`. */
export function formatShortDateTime(instant: Instant): string {
  return `${format(instant, 'd MMM')}, ${formatTimeOfDay(instant)}`;
}

/** Example: `8 January 2027, 17:21`. */
export function formatDateTime(instant: Instant): string {
  return `${format(instant, 'd MMMM yyyy')}, ${formatTimeOfDay(instant)}`;
}

/** Example: `8 January 2027, 17:21 to 17:42`. */
export function formatTimeRange(start: Instant, end: Instant): string {
  const endText = isSameDay(start, end) ? formatTimeOfDay(end) : formatShortDateTime(end);
  return `${formatDateTime(start)} to ${endText}`;
}
