import type { TFunction } from 'i18next';
import { MONTHS_PER_YEAR } from '@/lib/calendarDate';

/** «15 лет», «7 месяцев» or «2 года 1 месяц». */
export function formatDuration(t: TFunction, monthCount: number): string {
  const years = t('offers.years', { count: Math.floor(monthCount / MONTHS_PER_YEAR) });
  const months = t('offers.months', { count: monthCount % MONTHS_PER_YEAR });
  if (monthCount < MONTHS_PER_YEAR) return months;
  return monthCount % MONTHS_PER_YEAR === 0 ? years : `${years} ${months}`;
}
