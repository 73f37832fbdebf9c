import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAssociation } from '@/features/association';
import { formatPhone } from '@/lib/phone';
import { copyText } from '@/native/clipboard';
import { openDialer } from '@/native/dialer';
import { Button, Icon, Sheet, SpringPressable, Text, useToast } from '@/ui';

/** In a narrower window, enlarged text would truncate the number. */
const MIN_WIDTH_FOR_LARGE_NUMBER = 390;

/** Opens the dialer with the hotline's number, or shows the number when no call starts. */
export function HotlineCard(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { hotlinePhone } = useAssociation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_NUMBER;
  const phoneText = formatPhone(hotlinePhone);

  async function callHotline(): Promise<void> {
    const isDialerOpen = await openDialer(hotlinePhone);
    if (!isDialerOpen) setIsSheetOpen(true);
  }

  async function copyPhone(): Promise<void> {
    if (await copyText(phoneText)) {
      setIsSheetOpen(false);
      showToast(t('hotline.copied'));
    }
  }

  return (
    <View className="flex-row items-center gap-3 rounded-card bg-brand-navy p-4">
      <SpringPressable
        accessibilityLabel={t('hotline.copyLabel', { phone: phoneText })}
        onPress={copyPhone}
        pressedScale={0.98}
        className="min-h-11 flex-1"
      >
        <Text variant="label" tone="onBrandVariant">
          {t('hotline.caption')}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            variant={isNarrow ? 'subtitle' : 'title'}
            weight="bold"
            tone="onBrand"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="shrink"
          >
            {phoneText}
          </Text>
          <Icon name="copy-outline" size={18} tone="onBrandVariant" />
        </View>
      </SpringPressable>
      <SpringPressable
        accessibilityLabel={t('hotline.call')}
        onPress={callHotline}
        pressedScale={0.9}
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-brand-gold"
      >
        <Icon name="call" size={24} tone="brandNavy" />
      </SpringPressable>

      <Sheet
        visible={isSheetOpen}
        title={t('hotline.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button icon="copy-outline" label={t('hotline.copy')} onPress={copyPhone} />}
      >
        <View className="items-center rounded-card bg-surface-variant px-3 py-5">
          <Text
            variant={isNarrow ? 'title' : 'headline'}
            weight="bold"
            selectable
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {phoneText}
          </Text>
        </View>
        <Text tone="onSurfaceVariant">{t('hotline.dialManually')}</Text>
      </Sheet>
    </View>
  );
}
