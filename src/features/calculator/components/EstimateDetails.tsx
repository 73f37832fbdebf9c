import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListGroup, ListRow, SectionTitle } from '@/ui';
import type { Estimate } from '../estimate';
import { useProfileDates } from '../useProfileDates';
import { EligibilityNotice } from './EligibilityNotice';
import { EstimateLinks } from './EstimateLinks';
import { LimitExplanation } from './LimitExplanation';
import { LoanTermsCard } from './LoanTermsCard';
import { ResultCard } from './ResultCard';
import { SaveButton } from './SaveButton';
import { SavingsNote } from './SavingsNote';
import { SchemeNote } from './SchemeNote';
import { ShareButton } from './ShareButton';
import { StatusCard } from './StatusCard';

interface EstimateDetailsProps {
  estimate: Estimate;
  /** The property that a help request is about. */
  propertyId: string | undefined;
  onEditSavings: () => void;
}

/** Memoized, so that a keystroke re-renders only the form. */
export const EstimateDetails = memo(function EstimateDetails({
  estimate,
  propertyId,
  onEditSavings,
}: EstimateDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { calculation, participant } = estimate;
  const profileDates = useProfileDates(calculation);

  return (
    <>
      <ResultCard
        calculation={calculation}
        explanation={
          <>
            <EligibilityNotice participant={participant} />
            <LimitExplanation estimate={estimate} />
          </>
        }
        savingsNote={<SavingsNote onEditSavings={onEditSavings} />}
      />
      {!profileDates.areSaved && (
        <StatusCard
          icon="person-outline"
          title={profileDates.question}
          message={t('calculator.budget.saveDatesMessage')}
          action={{ label: t('calculator.budget.saveDates'), onPress: profileDates.saveDates }}
        />
      )}
      <LoanTermsCard calculation={calculation} />
      <EstimateLinks estimate={estimate} />
      <View className="flex-row gap-2">
        <SaveButton calculation={calculation} />
        <ShareButton calculation={calculation} />
      </View>
      <ListGroup leading="tile">
        <ListRow
          prominent
          icon="chatbubbles-outline"
          title={t('calculator.requestHelp.title')}
          subtitle={t('calculator.requestHelp.subtitle')}
          onPress={() =>
            router.navigate({ pathname: '/help-requests/new', params: { propertyId } })
          }
        />
      </ListGroup>
      <SectionTitle title={t('calculator.notes.title')} />
      <Card className="gap-4">
        <SchemeNote topic="costs" />
        <SchemeNote topic="discharge" />
      </Card>
    </>
  );
});
