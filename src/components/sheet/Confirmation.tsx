import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Stack } from '../Stack';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  alternative?: { label: string; onPress: () => void } | undefined;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Content between the message and the buttons, such as an error notice. */
  children?: ReactNode;
}

/** The content of a sheet that asks before an action. */
export function Confirmation({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  alternative,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Stack gap="sm">
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          isBusy={isBusy}
          hasActivationDelay
          onPress={onConfirm}
        />
        {alternative && <Button variant="secondary" {...alternative} />}
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      </Stack>
    </>
  );
}
