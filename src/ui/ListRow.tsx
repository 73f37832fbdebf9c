import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ROW_CLASS_NAME = 'min-h-12 flex-row items-center gap-3 px-4 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Puts the icon on a tile and makes the title semibold; use it in `<ListGroup leading="tile">`. */
  prominent?: boolean;
  value?: string | number;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  prominent = false,
  value,
  trailing,
  destructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const hasChevron = onPress !== undefined && !destructive;
  const content = (
    <>
      {icon && prominent && <IconTile icon={icon} />}
      {icon && !prominent && <Icon name={icon} tone={destructive ? 'error' : 'onSurfaceVariant'} />}
      <View className="flex-1">
        <Text
          weight={prominent ? 'semibold' : 'regular'}
          tone={destructive ? 'error' : 'onSurface'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" tone="onSurfaceSubtle">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="label" tone="onSurfaceSubtle">
          {value}
        </Text>
      )}
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} tone="onSurfaceSubtle" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-valuetext={value?.toString()}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surface-variant`}
    >
      {content}
    </Pressable>
  );
}
