import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '@/theme';
import { joinClassNames } from './joinClassNames';
import { SpringPressable } from './SpringPressable';

interface CardProps {
  children: ReactNode;
  /** With `false`, content reaches the edges and is clipped to the corners. */
  padded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({ padded = true, onPress, className, ...viewProps }: CardProps): ReactNode {
  const cardClassName = joinClassNames(
    'rounded-card bg-surface',
    padded ? 'p-4' : 'overflow-hidden',
    className,
  );
  if (!onPress) return <View {...viewProps} className={cardClassName} style={shadows.card} />;
  return (
    <SpringPressable
      {...viewProps}
      onPress={() => onPress()}
      pressedScale={0.98}
      className={cardClassName}
      style={shadows.card}
    />
  );
}
