import type { ColorName } from '@/theme';
import type { IconName } from './Icon';

export type Intent = 'neutral' | 'info' | 'success' | 'warning' | 'error' | 'brand';

interface IntentStyle {
  containerClassName: string;
  tone: ColorName;
  icon: IconName;
}

export const INTENT_STYLES: Record<Intent, IntentStyle> = {
  neutral: {
    containerClassName: 'bg-surface-variant',
    tone: 'onSurfaceVariant',
    icon: 'information-circle-outline',
  },
  info: {
    containerClassName: 'bg-primary-container',
    tone: 'onPrimaryContainer',
    icon: 'information-circle',
  },
  success: {
    containerClassName: 'bg-success-container',
    tone: 'success',
    icon: 'checkmark-circle',
  },
  warning: { containerClassName: 'bg-warning-container', tone: 'warning', icon: 'warning' },
  error: { containerClassName: 'bg-error-container', tone: 'error', icon: 'alert-circle' },
  brand: { containerClassName: 'bg-brand-navy', tone: 'onBrand', icon: 'star' },
};
