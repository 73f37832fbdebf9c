import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

interface StackHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Where Back leads when there is no history. Defaults to the first tab. */
  fallbackHref?: Href;
}

export function StackHeader({ title, trailing, fallbackHref }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  return (
    <View className="min-h-[60px] flex-row items-center py-2 pl-0.5 pr-4">
      <IconButton icon="chevron-back" label={t('ui.back')} onPress={goBack} />
      <Text variant="title" accessibilityRole="header" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
