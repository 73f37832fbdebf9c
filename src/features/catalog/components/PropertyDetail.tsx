import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/api';
import { useAffordability } from '@/features/calculator';
import { formatDate } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { radii } from '@/theme';
import { ActionBar, Button, Notice, SectionTitle, Text } from '@/ui';
import { useProperties, type Flat, type Property } from '../queries';
import { BenefitSection } from './BenefitSection';
import { OwnFundsPrompt } from './OwnFundsPrompt';
import { DeveloperSection } from './DeveloperSection';
import { FlatSelector } from './FlatSelector';
import { PropertyGallery } from './PropertyGallery';
import { PropertyHeader } from './PropertyHeader';
import { PropertyOverview } from './PropertyOverview';

const PHOTO_ASPECT_RATIO = 3 / 2;

export function PropertyDetail({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const propertiesQuery = useProperties();
  const affordability = useAffordability();
  const [pressedFlat, setPressedFlat] = useState<Flat>();
  const flats = [...property.flats].sort((first, second) => first.priceRub - second.priceRub);
  // A refresh that changes the pressed flat moves the selection back to the cheapest one.
  const selectedFlat = flats.find((flat) => flat === pressedFlat) ?? flats[0];
  const priceRub = selectedFlat?.priceRub ?? property.priceFrom;

  return (
    <View className="flex-1 bg-background">
      <GalleryScrollView property={property}>
        <PropertyOverview property={property} />
        <OfflineBanner queries={[propertiesQuery]} />
        <SectionTitle title={t('catalog.property.flats')} />
        {selectedFlat ? (
          <FlatSelector
            flats={flats}
            selectedFlat={selectedFlat}
            onSelect={setPressedFlat}
            affordability={affordability}
          />
        ) : (
          <Notice message={t('catalog.property.noFlats')} />
        )}
        <Text variant="caption" tone="onSurfaceSubtle" className="-mt-1 px-1">
          {t('catalog.property.pricesDate', { date: formatDate(property.updatedAt, today) })}
        </Text>
        {affordability === null && <OwnFundsPrompt />}
        <BenefitSection property={property} priceRub={priceRub} />
        <DeveloperSection property={property} />
      </GalleryScrollView>
      <ActionBar className="flex-row flex-wrap">
        <Button
          variant="secondary"
          label={t('catalog.property.requestHelp')}
          onPress={() =>
            router.navigate({
              pathname: '/help-requests/new',
              params: { propertyId: property.id },
            })
          }
          className="grow"
        />
        <Button
          label={t('catalog.property.calculate')}
          // `navigate` would push a second copy of the tabs over this screen.
          onPress={() =>
            router.dismissTo({
              pathname: '/calculator',
              params: { priceRub, propertyId: property.id, propertyName: property.name },
            })
          }
          className="grow-[3]"
        />
      </ActionBar>
    </View>
  );
}

/** Scrolls `children` as a sheet over the gallery, which stays in place. */
function GalleryScrollView({
  property,
  children,
}: {
  property: Property;
  children: ReactNode;
}): ReactNode {
  const { width } = useWindowDimensions();
  const galleryHeight =
    Math.round(width / PHOTO_ASPECT_RATIO) + Math.max(useSafeAreaInsets().top, radii.sheet);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const galleryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(scrollOffset.get(), galleryHeight) }],
  }));

  return (
    <>
      <PropertyHeader
        property={property}
        scrollOffset={scrollOffset}
        contentTop={galleryHeight - radii.sheet}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
      >
        <Animated.View style={galleryStyle}>
          <PropertyGallery photoPaths={property.photos} width={width} height={galleryHeight} />
        </Animated.View>
        <View
          className="gap-3 rounded-t-sheet bg-background px-4 py-5"
          style={{ marginTop: -radii.sheet }}
        >
          {children}
        </View>
      </Animated.ScrollView>
    </>
  );
}
