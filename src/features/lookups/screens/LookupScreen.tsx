import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { LOOKUP_NUMBER_FORMATS, LookupNumberField, useProfile } from '@/features/profile';
import { ActionBar, Button, Card, FormBody, Screen, StackHeader, useToast } from '@/ui';
import { LookupOutcome } from '../components/LookupOutcome';
import { LookupPreviewCard } from '../components/LookupPreviewCard';
import { useLookupQuery, type LookupKind } from '../queries';

/** An agreement is found by the certificate's number, and a certificate by the participant's. */
const NUMBER_NAMES = { agreement: 'certificateNumber', certificate: 'participantNumber' } as const;

export function AgreementLookupScreen(): ReactNode {
  return <LookupScreen kind="agreement" />;
}

export function CertificateLookupScreen(): ReactNode {
  return <LookupScreen kind="certificate" />;
}

function LookupScreen({ kind }: { kind: LookupKind }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { profile, updateProfile } = useProfile();
  const numberName = NUMBER_NAMES[kind];
  const { schema, formatNumber } = LOOKUP_NUMBER_FORMATS[numberName];
  const savedNumber = profile[numberName];

  // A saved number is looked up as soon as the screen opens.
  const [submittedNumber, setSubmittedNumber] = useState(savedNumber);
  const query = useLookupQuery(kind, submittedNumber);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ number: schema })),
    defaultValues: { number: formatNumber(savedNumber ?? '') },
  });
  const { field, fieldState } = useController({ control, name: 'number' });

  const submitNumber = handleSubmit(({ number }) => {
    Keyboard.dismiss();
    field.onChange(formatNumber(number));
    if (number === submittedNumber) void query.refetch({ cancelRefetch: false });
    setSubmittedNumber(number);
  });

  function editNumber(text: string): void {
    field.onChange(text);
    setSubmittedNumber(null);
  }

  function saveNumber(): void {
    updateProfile({ [numberName]: submittedNumber });
    showToast(t('lookups.saved'));
  }

  // A failed lookup counts too, because the user will repeat it later.
  const canSaveNumber = query.isFetched && submittedNumber !== savedNumber;

  return (
    <Screen>
      <StackHeader title={t(`lookups.${kind}.title`)} fallbackHref="/more" />
      <FormBody>
        <Card className="gap-3">
          <LookupNumberField
            name={numberName}
            value={field.value}
            onChangeText={editNumber}
            errorCode={fieldState.error?.message}
            returnKeyType="search"
            onSubmitEditing={() => submitNumber()}
          />
          <Button label={t('lookups.submit')} loading={query.isFetching} onPress={submitNumber} />
        </Card>
        {submittedNumber === null ? (
          <LookupPreviewCard kind={kind} />
        ) : (
          <LookupOutcome query={query} />
        )}
      </FormBody>
      {canSaveNumber && (
        <ActionBar>
          <Button
            variant="secondary"
            label={t(savedNumber === null ? 'lookups.save' : 'lookups.replace')}
            onPress={saveNumber}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
