import { formatDistance, getOdometerUnit, type HomeFields, odometerSchema } from '@gable/domain';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { usePendingAction } from '../../hooks/core/usePendingAction';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';
import type { OdometerPrompt } from '../../hooks/odometer/useOdometerPrompt';
import { createIntegerInputSchema, formatIntegerInput } from '../../utils/formValues';
import { FilledButton } from '../buttons/FilledButton';
import { IconDialog } from '../dialogs/IconDialog';
import { TextField } from '../form/TextField';
import { Columns } from '../layout/Columns';
import { ActionErrorNotice } from '../ui/Notice';

interface OdometerDialogProps extends OdometerPrompt {
  onClose: () => void;
}

const readingInputSchema = createIntegerInputSchema(odometerSchema);
const odometerFormSchema = z.object({ odometer: readingInputSchema });

/** Shows the difference from the last reading, which makes a mistyped digit visible. */
function describeReading(text: string, car: HomeFields): string | undefined {
  if (car.odometer === null) return undefined;
  const difference = (readingInputSchema.safeParse(text).data ?? car.odometer) - car.odometer;
  if (difference === 0) return `Last reading: ${formatDistance(car.odometer, car)}`;
  const distance = formatDistance(Math.abs(difference), car);
  return difference > 0
    ? `${distance} since the last reading`
    : `${distance} less than the last reading`;
}

/** A component of its own, so that its effect runs after the dialog's portal has mounted the field. */
function OdometerForm({ car, saveLabel, onSave, onClose }: OdometerDialogProps): ReactElement {
  const form = useSchemaForm(odometerFormSchema, { odometer: formatIntegerInput(car.odometer) });
  const text = useWatch({ control: form.control, name: 'odometer' });
  const submission = usePendingAction(
    form.handleSubmit(async ({ odometer }) => {
      await onSave(odometer);
      onClose();
    }),
  );

  // With `autoFocus` iOS ignores `selectTextOnFocus`, so typing would append to the last reading.
  useEffect(() => form.setFocus('odometer'), [form]);

  return (
    <>
      <FormProvider {...form}>
        <TextField
          control={form.control}
          name="odometer"
          label="Odometer"
          inputMode="numeric"
          selectTextOnFocus
          suffix={getOdometerUnit(car)}
          hint={describeReading(text, car)}
          onSubmitEditing={submission.startAction}
        />
      </FormProvider>
      <ActionErrorNotice action={submission} />
      <Columns>
        <FilledButton variant="secondary" label="Cancel" onPress={onClose} />
        <FilledButton
          label={saveLabel}
          isPending={submission.isPending}
          onPress={submission.startAction}
        />
      </Columns>
    </>
  );
}

export function OdometerDialog(props: OdometerDialogProps): ReactElement {
  const { title, message, onClose } = props;
  return (
    <IconDialog
      icon="speedometer"
      tone="accent"
      title={title}
      message={message}
      onDismiss={onClose}
    >
      <OdometerForm {...props} />
    </IconDialog>
  );
}
