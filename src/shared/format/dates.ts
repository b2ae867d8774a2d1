import { getCurrentLanguage } from '../i18n';

type Timestamp = string | number;

/** "Jan 4", with the year if it is not the current one. */
export function formatDate(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(getLocale(), { month: 'short', day: 'numeric', year });
}

/** "9:12 AM" for today, and the date for any other day. A time never wraps. */
export function formatTimeOrDate(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  return date.toDateString() === new Date().toDateString()
    ? date
        .toLocaleTimeString(getLocale(), { hour: 'numeric', minute: '2-digit' })
        .replaceAll(' ', '\u00a0')
    : formatDate(timestamp);
}

function getLocale(): string {
  return `${getCurrentLanguage()}-US`;
}
