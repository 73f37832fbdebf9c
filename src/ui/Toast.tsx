import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playSuccessHaptic } from '@/native/haptics';
import { shadows, spacing } from '@/theme';
import { Icon } from './Icon';
import { INTENT_STYLES, type Intent } from './intents';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

interface Toast {
  message: string;
  intent: Intent;
}
type ShowToast = (message: string, options?: { intent?: Intent }) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`. The default intent is `success`; a new toast replaces the visible one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, { intent = 'success' } = {}) => {
    setToast({ message, intent });
    AccessibilityInfo.announceForAccessibility(message);
    if (intent === 'success') playSuccessHaptic();
  }, []);

  useEffect(() => {
    if (toast === null) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastBanner {...toast} />}
    </ToastContext>
  );
}

/** Appears at the top, where neither the keyboard nor the tab bar covers it. */
function ToastBanner({ message, intent }: Toast): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={{
        position: 'absolute',
        top: insets.top + 8,
        left: spacing.pageMargin,
        right: spacing.pageMargin,
        pointerEvents: 'none',
      }}
    >
      <View
        className="flex-row items-center gap-2.5 rounded-control bg-inverse-surface px-4 py-3.5"
        style={shadows.floating}
      >
        <Icon name={INTENT_STYLES[intent].icon} size={20} tone="onInverseSurface" />
        <Text variant="label" weight="medium" tone="onInverseSurface" className="flex-1">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
