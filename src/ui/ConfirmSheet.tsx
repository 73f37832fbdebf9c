import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet stays open until the caller sets `visible` to false. */
  onConfirm: () => void;
  onClose: () => void;
  loading?: boolean;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  loading,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant="destructive"
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button variant="plain" label={t('ui.cancel')} onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text tone="onSurfaceVariant">{message}</Text>
    </Sheet>
  );
}
