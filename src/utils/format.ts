import dayjs from 'dayjs';

const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns "1 item" or "1,204 items". `noun` must have a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** dayjs parses `YYYY-MM-DD` as local midnight, so no time zone shifts `calendarDate`. */
export function formatDate(calendarDate: string, template = 'D MMMM YYYY'): string {
  return dayjs(calendarDate).format(template);
}

/** Returns "0:48", or "1:02:05" from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatTitle(title: string): string {
  return title || 'Untitled';
}
