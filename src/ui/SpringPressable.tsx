import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type SpringPressableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
};

/** A button surface that shrinks while it is pressed. */
export function SpringPressable({
  pressedScale = 0.96,
  style,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, animatedStyle]}
    />
  );
}

// Reanimated components ignore `className`, so NativeWind resolves it to `style` first.
cssInterop(SpringPressable, { className: 'style' });
