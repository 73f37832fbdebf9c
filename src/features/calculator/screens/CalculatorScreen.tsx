import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { OfflineBanner } from '@/api';
import { useProfile } from '@/features/profile';
import { maskAmountInput } from '@/lib/amountInput';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { Card, FormBody, IconButton, Screen, TabHeader } from '@/ui';
import { BankField } from '../components/BankField';
import { DateFields } from '../components/DateFields';
import { EstimateSection } from '../components/EstimateSection';
import { PriceField } from '../components/PriceField';
import { Refinements } from '../components/Refinements';
import { isKnownSavingsMissing } from '../participant';
import { useCalculatorForm } from '../useCalculatorForm';
import { useEstimate } from '../useEstimate';

const RECALCULATION_DELAY_MS = 200;

type RouteParams = Partial<Record<'priceRub' | 'propertyId' | 'propertyName' | 'offerId', string>>;

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams: (params: RouteParams) => void }>();
  const { priceRub, propertyId, propertyName, offerId } = useLocalSearchParams<RouteParams>();
  const form = useCalculatorForm();
  const { updateForm } = form;
  const { state, queries } = useEstimate(useDebouncedValue(form.input, RECALCULATION_DELAY_MS));
  const [areRefinementsExpanded, setAreRefinementsExpanded] = useRefinementsExpansion();
  const bodyRef = useRef<ComponentRef<typeof FormBody>>(null);
  const savingsInputRef = useRef<TextInput>(null);

  // The parameters are cleared once applied, so that the same link works a second time.
  useEffect(() => {
    if (priceRub === undefined && offerId === undefined) return;
    if (priceRub !== undefined) {
      const property =
        propertyId && propertyName
          ? { id: String(propertyId), name: String(propertyName) }
          : undefined;
      updateForm({ price: maskAmountInput(String(priceRub)), property });
    }
    if (offerId !== undefined) updateForm({ offerId: String(offerId) });
    navigation.setParams({
      priceRub: undefined,
      propertyId: undefined,
      propertyName: undefined,
      offerId: undefined,
    });
    bodyRef.current?.scrollTo({ y: 0, animated: false });
  }, [priceRub, propertyId, propertyName, offerId, updateForm, navigation]);

  const editSavings = useCallback(() => {
    setAreRefinementsExpanded(true);
    requestAnimationFrame(() => savingsInputRef.current?.focus());
  }, [setAreRefinementsExpanded]);

  return (
    <Screen>
      <TabHeader
        title={t('calculator.title')}
        trailing={
          <IconButton
            icon="bookmark-outline"
            variant="surface"
            label={t('calculator.saved.title')}
            onPress={() => router.navigate('/calculations')}
          />
        }
      />
      <FormBody ref={bodyRef}>
        <OfflineBanner queries={queries} />
        <Card className="gap-3">
          <PriceField form={form} />
          <DateFields form={form} />
          <BankField form={form} />
          <Refinements
            isExpanded={areRefinementsExpanded}
            onToggle={() => setAreRefinementsExpanded(!areRefinementsExpanded)}
            savingsInputRef={savingsInputRef}
          />
        </Card>
        <EstimateSection
          state={state}
          propertyId={form.property?.id}
          onRetry={() => queries.forEach((query) => query.refetch())}
          onEditSavings={editSavings}
        />
      </FormBody>
    </Screen>
  );
}

/** The refinements expand by themselves when their savings field becomes required. */
function useRefinementsExpansion(): [boolean, (isExpanded: boolean) => void] {
  const isSavingsMissing = isKnownSavingsMissing(useProfile().profile);
  const [wasSavingsMissing, setWasSavingsMissing] = useState(isSavingsMissing);
  const [isExpanded, setIsExpanded] = useState(isSavingsMissing);
  if (isSavingsMissing !== wasSavingsMissing) {
    setWasSavingsMissing(isSavingsMissing);
    if (isSavingsMissing) setIsExpanded(true);
  }
  return [isExpanded, setIsExpanded];
}
