import type { ReactElement } from 'react';

import { IconDialog } from './IconDialog';
import { useFeedbackState } from '../../hooks/core/contexts';
import { FilledButton } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost(): ReactElement | null {
  const confirmation = useFeedbackState((state) => state.confirmation);
  if (!confirmation) return null;

  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onAnswer,
  } = confirmation;
  return (
    <IconDialog
      icon={icon}
      tone={isDestructive ? 'danger' : 'accent'}
      title={title}
      message={message}
      onDismiss={() => onAnswer(false)}
    >
      <Columns minScreenWidth={350}>
        <FilledButton variant="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
        <FilledButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      </Columns>
    </IconDialog>
  );
}
