import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmountInput } from '@/lib/amountInput';
import { formatInteger, formatRubles } from '@/lib/numberFormat';
import { MoneyField, TextButton } from '@/ui';
import { MAX_PRICE_RUB, MIN_PRICE_RUB } from '../calculatorForm';
import type { CalculatorForm } from '../useCalculatorForm';

export function PriceField({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { property } = form;
  const { errorCode } = form.fields.price;
  const amountRub = parseAmountInput(form.texts.price);
  const isIncomplete = isFocused && amountRub !== null && amountRub < MIN_PRICE_RUB;
  const range = { min: formatInteger(MIN_PRICE_RUB), max: formatRubles(MAX_PRICE_RUB) };

  return (
    <>
      <MoneyField
        large
        label={t('calculator.form.price')}
        placeholder={t('calculator.form.pricePlaceholder')}
        value={form.texts.price}
        error={
          errorCode && !isIncomplete
            ? t(`calculator.form.priceErrors.${errorCode}`, range)
            : undefined
        }
        returnKeyType="done"
        onChangeText={(price) => form.updateForm({ price, property: undefined })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {property && (
        <TextButton
          icon="business-outline"
          label={property.name}
          accessibilityLabel={t('calculator.form.openProperty', { name: property.name })}
          onPress={() =>
            router.navigate({ pathname: '/property/[id]', params: { id: property.id } })
          }
          className="-my-3 max-w-full self-start"
        />
      )}
    </>
  );
}
