import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { HelpSyncProvider } from '@/features/help';
import { useUserStore } from '@/storage';
import { useNavigationTheme } from '@/theme';
import { ToastProvider } from '@/ui';
import { renderScreenWithErrorBoundary } from './ScreenErrorBoundary';

export function RootLayout(): ReactNode {
  const navigationTheme = useNavigationTheme();
  const { deviceId } = useUserStore();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <ToastProvider>
            <HelpSyncProvider>
              {/* Deleting the profile changes the key, so no screen keeps personal data in its state. */}
              <Stack
                key={deviceId}
                screenOptions={{ headerShown: false }}
                screenLayout={renderScreenWithErrorBoundary}
              />
            </HelpSyncProvider>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
