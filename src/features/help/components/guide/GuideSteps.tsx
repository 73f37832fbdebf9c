import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, joinClassNames, Text } from '@/ui';
import type { StepId } from '../../guides';

export function GuideSteps({ stepIds }: { stepIds: StepId[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {stepIds.map((stepId, index) => {
        const number = index + 1;
        const isLast = number === stepIds.length;
        const title = t(`help.guides.steps.${stepId}.title`);
        const text = t(`help.guides.steps.${stepId}.text`);
        return (
          <View
            key={stepId}
            accessible
            accessibilityLabel={t('help.guides.stepLabel', { number, title, text })}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-container">
                <Text variant="label" weight="semibold" tone="onPrimaryContainer">
                  {number}
                </Text>
              </View>
              {!isLast && <View className="w-0.5 flex-1 bg-outline" />}
            </View>
            <View className={joinClassNames('flex-1 gap-0.5 pt-0.5', !isLast && 'pb-4')}>
              <Text weight="semibold">{title}</Text>
              <Text variant="label" tone="onSurfaceVariant">
                {text}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
