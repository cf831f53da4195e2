import { MAGIC_CODE_LENGTH, MAGIC_LINK_LIFETIME_MINUTES } from '@gable/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { AuthCardScreen } from '../../components/auth/AuthCardScreen';
import { FilledButton } from '../../components/buttons/FilledButton';
import { TextField } from '../../components/form/TextField';
import { ActionErrorNotice } from '../../components/ui/Notice';
import { useEmailCodeForm } from '../../hooks/auth/useEmailCodeForm';
import type { RouteProps } from '../../navigation/routes';

/** A pasted code can hold spaces or a line break. */
function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, MAGIC_CODE_LENGTH);
}

export function EmailCodeScreen({ navigation, route }: RouteProps<'EmailCode'>): ReactElement {
  const { form, submission, resending } = useEmailCodeForm(route.params);

  return (
    <AuthCardScreen
      title="Check your email"
      subtitle={`We sent a link and a code to ${route.params.email}. Open the link on this phone, or enter the code.`}
      prompt="Not now?"
      promptAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
    >
      <FormProvider {...form}>
        <TextField
          control={form.control}
          name="code"
          label={`${MAGIC_CODE_LENGTH}-digit code`}
          hint={`It works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes`}
          icon="key-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          formatText={extractCodeDigits}
          onSubmitEditing={submission.startAction}
          autoFocus
        />
        <ActionErrorNotice action={submission} />
        <FilledButton
          label="Continue"
          isPending={submission.isPending}
          onPress={submission.startAction}
        />
        <ActionErrorNotice action={resending} />
        <FilledButton
          variant="secondary"
          icon="email-outline"
          label="Send a new code"
          isPending={resending.isPending}
          onPress={resending.startAction}
        />
      </FormProvider>
    </AuthCardScreen>
  );
}
