import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';
import { useProfile } from '@/features/profile';
import { Badge, Icon, SwitchRow, Text } from '@/ui';
import { KnownSavingsField } from './KnownSavingsField';

interface RefinementsProps {
  isExpanded: boolean;
  onToggle: () => void;
  savingsInputRef: Ref<TextInput>;
}

/** The optional inputs, which are stored in the profile. */
export function Refinements({
  isExpanded,
  onToggle,
  savingsInputRef,
}: RefinementsProps): ReactNode {
  const { t } = useTranslation();
  const { profile, updateProfile } = useProfile();
  const activeCount = [
    profile.knownSavingsRub !== null,
    profile.isRepeatBuyer,
    profile.isFamilyEligible,
  ].filter(Boolean).length;

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={t('calculator.form.refine')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="-mb-2.5 -mt-2 min-h-11 flex-row items-center gap-2 active:opacity-70"
      >
        <Text variant="label" weight="semibold" tone="primary">
          {t('calculator.form.refine')}
        </Text>
        <View className="flex-1">
          {activeCount > 0 && <Badge intent="info" label={String(activeCount)} />}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="primary" />
      </Pressable>
      {isExpanded && (
        <>
          <KnownSavingsField ref={savingsInputRef} />
          <SwitchRow
            label={t('calculator.form.repeatBuyer')}
            description={t('calculator.form.repeatBuyerDescription')}
            value={profile.isRepeatBuyer}
            onChange={(isRepeatBuyer) => updateProfile({ isRepeatBuyer })}
          />
          <SwitchRow
            label={t('calculator.form.familyRate')}
            description={t('calculator.form.familyRateDescription')}
            value={profile.isFamilyEligible}
            onChange={(isFamilyEligible) => updateProfile({ isFamilyEligible })}
          />
          <Text variant="caption" tone="onSurfaceSubtle">
            {t('calculator.form.refinementsNote')}
          </Text>
        </>
      )}
    </>
  );
}
