import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { ActionBar, Button, Text } from '@/ui';
import { requestFormSchema, type RequestFormValues } from '../../requestFormSchema';

/** The Submit button, with the first reason why it is disabled. */
export function SubmitBar({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const values = useWatch<RequestFormValues>();
  const issue = requestFormSchema.safeParse(values).error?.issues[0];
  return (
    <ActionBar>
      <Button label={t('help.form.submit')} disabled={issue !== undefined} onPress={onSubmit} />
      <Text variant="caption" tone="onSurfaceSubtle" className="text-center">
        {issue ? describeIssue(t, issue) : t('help.form.submitHint')}
      </Text>
    </ActionBar>
  );
}

function describeIssue(t: TFunction, { path: [name], message }: z.ZodIssue): string {
  const isTextField = name === 'name' || name === 'phone' || name === 'text';
  if (!isTextField) return t('help.form.missingValue.hasConsent');
  return t(`help.form.${message === 'required' ? 'missingValue' : 'invalidValue'}.${name}`);
}
