import { translate } from './translate';

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a whole percentage: 63 gives "63%". */
export function formatPercent(percent: number): string {
  return percentFormat.format(percent / 100);
}

/** Formats as "45 min", "2 h" or "1 h 20 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = formatNumber(Math.floor(totalMinutes / 60));
  const minutes = Math.floor(totalMinutes % 60);
  if (totalMinutes < 60) return translate('common.duration.minutes', { minutes });
  if (minutes === 0) return translate('common.duration.hours', { hours });
  return translate('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Formats like `formatMinutes`, rounding down to whole minutes. */
export function formatSeconds(totalSeconds: number): string {
  return formatMinutes(totalSeconds / 60);
}
