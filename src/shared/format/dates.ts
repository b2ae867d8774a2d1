import { getCurrentLanguage } from '../i18n';

type Timestamp = string | number;

const NO_BREAK_SPACE = '\u00a0';

/** "Jan 4", with the year if it is not the current one. */
export function formatDate(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return formatWithoutLineBreaks(date, { month: 'short', day: 'numeric', year });
}

/** "9:12 AM" for today, and the date for any other day. */
export function formatTimeOrDate(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  return date.toDateString() === new Date().toDateString()
    ? formatWithoutLineBreaks(date, { hour: 'numeric', minute: '2-digit' })
    : formatDate(timestamp);
}

function formatWithoutLineBreaks(date: Date, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(`${getCurrentLanguage()}-US`, options)
    .format(date)
    .replaceAll(' ', NO_BREAK_SPACE);
}
