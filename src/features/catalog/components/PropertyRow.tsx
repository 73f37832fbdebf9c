import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/ui';
import { formatPriceFrom } from '../propertyFormat';
import type { Property } from '../queries';
import { CoverPhoto } from './CoverPhoto';

const CONTENT_CLASS_NAME = 'flex-1 flex-row items-center gap-3 p-2.5';

interface PropertyRowProps {
  property: Property;
  onPress?: () => void;
  /** Lies outside the pressable area, so it may be a button. */
  trailing?: ReactNode;
}

export function PropertyRow({ property, onPress, trailing }: PropertyRowProps): ReactNode {
  const { t } = useTranslation();
  const price = formatPriceFrom(t, property);
  const content = (
    <>
      <CoverPhoto property={property} className="h-14 w-14 rounded-control" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {property.name}
        </Text>
        <Text variant="label" tone="onSurfaceVariant">
          {price}
        </Text>
      </View>
    </>
  );
  return (
    <View className="flex-row items-center pr-1">
      {onPress ? (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={`${property.name}, ${price}`}
          onPress={() => onPress()}
          className={`${CONTENT_CLASS_NAME} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
