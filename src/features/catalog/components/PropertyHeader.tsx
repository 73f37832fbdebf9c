import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shareText } from '@/native/share';
import { IconButton, Text, useGoBack } from '@/ui';
import { formatShareText } from '../propertyFormat';
import type { Property } from '../queries';
import { FavoriteButton } from './FavoriteButton';

const BAR_HEIGHT = 60;
const FADE_DISTANCE = 60;

interface PropertyHeaderProps {
  property: Property;
  scrollOffset: SharedValue<number>;
  /** The distance from the top of the screen to the content sheet before any scrolling. */
  contentTop: number;
}

/** Buttons over the gallery. The bar behind them fades in as the content sheet reaches it. */
export function PropertyHeader({
  property,
  scrollOffset,
  contentTop,
}: PropertyHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const paddingTop = useSafeAreaInsets().top;
  const height = paddingTop + BAR_HEIGHT;
  const fadeEnd = contentTop - height;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd - FADE_DISTANCE, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <View
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4"
      style={{ height, paddingTop }}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View
          className="flex-1 justify-center border-b border-outline bg-surface pl-16 pr-28"
          style={{ paddingTop }}
        >
          <Text weight="semibold" numberOfLines={1}>
            {property.name}
          </Text>
        </View>
      </Animated.View>
      <IconButton
        variant="surface"
        icon="chevron-back"
        label={t('ui.back')}
        onPress={goBack}
        className="mr-auto"
      />
      <IconButton
        variant="surface"
        icon="share-outline"
        label={t('catalog.property.share')}
        onPress={() =>
          shareText(formatShareText(t, property, createURL(`property/${property.id}`)))
        }
      />
      <FavoriteButton property={property} />
    </View>
  );
}
