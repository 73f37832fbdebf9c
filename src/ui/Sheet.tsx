import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, radii, spacing, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** With `false`, the sheet takes the full height and `children` bring their own list and padding. */
  scrollable?: boolean;
}

/** A bottom sheet. Its content is mounted only while it is open, so its state starts fresh. */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactNode {
  return (
    <Modal
      visible={visible}
      onRequestClose={panelProps.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          onPress={() => panelProps.onClose()}
          className="absolute inset-0 bg-scrim"
        />
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
  scrollable = true,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withSpring(0, motion.spring));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withSpring(0, motion.spring));
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + spacing.pageMargin }}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          {
            flexGrow: scrollable ? 0 : 1,
            flexShrink: 1,
            paddingBottom: Math.max(insets.bottom, spacing.pageMargin),
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
            backgroundColor: colors.surface,
          },
          animatedStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="pb-1 pl-4 pr-1.5 pt-2">
            <View className="h-1 w-9 self-center rounded-full bg-outline" />
            <View className="mt-1 flex-row items-center gap-2">
              <Text variant="title" accessibilityRole="header" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton
                icon="close"
                tone="onSurfaceSubtle"
                label={t('ui.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {scrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 py-1"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer !== undefined && <View className="gap-2 px-4 pt-4">{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
