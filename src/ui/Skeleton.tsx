import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, useTheme } from '@/theme';
import { joinClassNames } from './joinClassNames';

interface SkeletonProps {
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder; `className` gives it the size and corners of the content it stands for. */
export function Skeleton({ className, style }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, motion.pulse), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden style={style} className={joinClassNames('overflow-hidden', className)}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.outline }, animatedStyle]}
      />
    </View>
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Presents the skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup(props: SkeletonGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('ui.loading')}
      {...props}
    />
  );
}
