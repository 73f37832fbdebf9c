import { formatPhone } from '@/lib/phone';
import { openLink } from './links';

/** Opens the dialer with `phone` in its displayed form, which keeps the 8 of a toll-free number. */
export function openDialer(phone: string): Promise<boolean> {
  return openLink(`tel:${formatPhone(phone).replace(/[^+\d]/g, '')}`);
}
