// Dates are local calendar dates, written "2024-03-01". Never pass one to `new Date`, which reads
// it as UTC and so gives 29 February in Los Angeles.

export const DAY_MS = 24 * 60 * 60 * 1000;

const pad = (value: number, width = 2) => String(value).padStart(width, '0');

export function toIsoDate(instant: number | Date): string {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The local time of day, as "09:30". */
export function toClockTime(instant: number | Date): string {
  const date = new Date(instant);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

export function dateParts(isoDate: string) {
  const [year = NaN, month = NaN, day = NaN] = isoDate.split('-').map(Number);
  return { year, month, day };
}

/** Noon by default: it exists on every date, whereas some zones skip midnight. */
export function toInstant(isoDate: string, clockTime = '12:00'): number {
  const { year, month, day } = dateParts(isoDate);
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes).getTime();
}

/** Days since 1970, so that consecutive dates differ by exactly 1 even when the clocks change. */
export function dayNumber(isoDate: string): number {
  const { year, month, day } = dateParts(isoDate);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

const fromUtc = (instant: number) => new Date(instant).toISOString().slice(0, 10);

export const addDays = (isoDate: string, days: number) =>
  fromUtc((dayNumber(isoDate) + days) * DAY_MS);

/** Lands on `day` of the month reached, or on its last day if the month is shorter. */
export function addMonths(isoDate: string, months: number, day = dateParts(isoDate).day): string {
  const { year, month } = dateParts(isoDate);
  const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return fromUtc(Date.UTC(year, month - 1 + months, Math.min(day, lastDay)));
}

const STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a timestamp or a calendar date in local time. */
export function formatDate(
  when: number | string,
  locale: string,
  style: keyof typeof STYLES = 'date',
): string {
  // A formatter keeps the zone that it was built in. So these are built in UTC and given the
  // local clock reading, which stays right when the phone travels.
  const key = `${locale} ${style}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
  formatters.set(key, formatter);
  const instant = typeof when === 'string' ? toInstant(when) : when;
  return formatter.format(instant - new Date(instant).getTimezoneOffset() * 60_000);
}

const countsTo24 = (locale: string) =>
  !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;

/** Where the phone's clock setting is not known, the locale's custom stands in. */
export const formatTime = (instant: number, locale: string, uses24hourClock: boolean | null) =>
  formatDate(instant, locale, (uses24hourClock ?? countsTo24(locale)) ? 'time24' : 'time12');
