import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectEligibleOffers, useValidOffers } from '@/features/offers';
import { useProfile } from '@/features/profile';
import { OptionSheet, SelectField } from '@/ui';
import { formatOfferName, formatOfferTerms } from '../calculationText';
import type { CalculatorForm } from '../useCalculatorForm';

export function BankField({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation();
  const { offers = [] } = useValidOffers();
  const { profile } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { bankOfferId } = form.input;
  const eligibleOffers = selectEligibleOffers(offers, profile.isFamilyEligible);
  const selectedOffer = eligibleOffers.find((offer) => offer.id === bankOfferId);

  function getFallbackHint(): string | undefined {
    if (bankOfferId === null || selectedOffer || offers.length === 0) return undefined;
    const isFamilyOffer = offers.some(
      ({ id, program }) => id === bankOfferId && program === 'family',
    );
    return t(
      isFamilyOffer ? 'calculator.form.familyOfferHint' : 'calculator.form.expiredOfferHint',
    );
  }

  return (
    <>
      <SelectField
        label={t('calculator.form.bank')}
        value={selectedOffer ? formatOfferName(t, selectedOffer) : t('calculator.form.bestOffer')}
        hint={getFallbackHint()}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('calculator.form.bank')}
        options={[
          {
            value: null,
            label: t('calculator.form.bestOffer'),
            description: t('calculator.form.bestOfferDescription'),
          },
          ...eligibleOffers.map((offer) => ({
            value: offer.id,
            label: offer.bankName,
            description: formatOfferTerms(t, offer),
          })),
        ]}
        selectedValue={selectedOffer?.id ?? null}
        onSelect={(offerId) => form.updateForm({ offerId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
