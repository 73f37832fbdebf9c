import { i18n } from '@/i18n';
import { formatDuration } from './formatDuration';

test.each([
  [7, '7\u00A0месяцев'],
  [12, '1\u00A0год'],
  [25, '2\u00A0года 1\u00A0месяц'],
  [180, '15\u00A0лет'],
  [255, '21\u00A0год 3\u00A0месяца'],
])('formatDuration formats %d months as «%s»', (monthCount, expected) => {
  expect(formatDuration(i18n.t, monthCount)).toBe(expected);
});
