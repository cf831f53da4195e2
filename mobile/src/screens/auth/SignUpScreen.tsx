import { MIN_PASSWORD_LENGTH } from '@gable/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { AuthCardScreen } from '../../components/auth/AuthCardScreen';
import { FilledButton } from '../../components/buttons/FilledButton';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { ActionErrorNotice } from '../../components/ui/Notice';
import { useSignUpForm } from '../../hooks/auth/useSignUpForm';
import type { RouteProps } from '../../navigation/routes';

export function SignUpScreen({ navigation, route }: RouteProps<'SignUp'>): ReactElement {
  const { form, submission } = useSignUpForm(route.params.email);
  const { control } = form;

  return (
    <AuthCardScreen
      title="Join Gable"
      subtitle="One account for all your homes and cars"
      prompt="Already have an account?"
      promptAction={{ label: 'Sign in', onPress: () => navigation.goBack() }}
    >
      <FormProvider {...form}>
        <TextField
          control={control}
          name="displayName"
          label="Your name"
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          nextName="email"
          autoFocus
        />
        <EmailField control={control} name="email" label="Email" nextName="password" />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submission.startAction}
        />
        <ActionErrorNotice action={submission} />
        <FilledButton
          label="Create account"
          isPending={submission.isPending}
          onPress={submission.startAction}
        />
      </FormProvider>
    </AuthCardScreen>
  );
}
