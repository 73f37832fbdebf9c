import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Card } from '@/ui';
import { getInputProps } from '../getInputProps';
import type { ProfileFieldsProps } from './ContactFields';
import { LookupNumberField } from './LookupNumberField';

export function NumberFields({ control }: ProfileFieldsProps): ReactNode {
  return (
    <Card className="gap-3">
      {(['participantNumber', 'certificateNumber'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <LookupNumberField {...getInputProps(field)} name={name} errorCode={error?.message} />
          )}
        />
      ))}
    </Card>
  );
}
