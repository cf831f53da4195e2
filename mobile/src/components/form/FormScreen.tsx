import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { FormScrollView } from './FormScrollView';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useIsCompact } from '../../hooks/core/useIsCompact';
import { type FormSubmissionOptions, useFormSubmission } from '../../hooks/form/useFormSubmission';
import { FilledButton, type FilledButtonProps } from '../buttons/FilledButton';
import { Columns } from '../layout/Columns';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { ActionErrorNotice } from '../ui/Notice';

interface FormScreenProps<Input extends FieldValues, Output> extends FormSubmissionOptions<
  Input,
  Output
> {
  title: string;
  saveLabel: string;
  /** Replaces Cancel. The header's close button still leaves the form. */
  secondaryAction?: Pick<FilledButtonProps, 'label' | 'onPress'>;
  children: ReactNode;
}

/** A full-screen form with Cancel and Save pinned above the keyboard. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  saveLabel,
  secondaryAction,
  children,
  ...submissionOptions
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useAppNavigation();
  const submission = useFormSubmission(submissionOptions);
  // With large text, two stacked buttons above the keyboard would leave no room for a field.
  const hasSecondaryButton = !useIsCompact();

  return (
    <Screen
      header={<StackHeader title={title} isModal />}
      footer={
        <>
          <ActionErrorNotice action={submission} />
          <Columns weights={[1, 2]}>
            {hasSecondaryButton && (
              <FilledButton
                variant="secondary"
                label="Cancel"
                onPress={() => navigation.goBack()}
                {...secondaryAction}
              />
            )}
            <FilledButton
              label={saveLabel}
              isPending={submission.isPending}
              onPress={submission.startAction}
            />
          </Columns>
        </>
      }
    >
      <FormProvider {...submissionOptions.form}>
        <FormScrollView>{children}</FormScrollView>
      </FormProvider>
    </Screen>
  );
}
