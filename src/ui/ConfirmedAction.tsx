import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmedActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet shows a spinner until the result resolves. */
  onConfirm: () => void | Promise<void>;
  /** Renders the control that opens the sheet. */
  children: (openSheet: () => void) => ReactNode;
}

export function ConfirmedAction({
  onConfirm,
  children,
  ...sheetProps
}: ConfirmedActionProps): ReactNode {
  const [status, setStatus] = useState<'closed' | 'open' | 'pending'>('closed');

  async function runAction(): Promise<void> {
    setStatus('pending');
    await onConfirm();
    setStatus('closed');
  }

  return (
    <>
      {children(() => setStatus('open'))}
      <ConfirmSheet
        {...sheetProps}
        visible={status !== 'closed'}
        loading={status === 'pending'}
        onConfirm={runAction}
        onClose={() => setStatus('closed')}
      />
    </>
  );
}
