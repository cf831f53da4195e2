import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { AuthCardScreen } from '../../components/auth/AuthCardScreen';
import { ForgotPasswordButton } from '../../components/auth/ForgotPasswordButton';
import { FilledButton } from '../../components/buttons/FilledButton';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { ActionErrorNotice, Notice } from '../../components/ui/Notice';
import { useSignInForm } from '../../hooks/auth/useSignInForm';
import type { RouteProps } from '../../navigation/routes';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { form, isSessionExpired, method, submission, startSignIn } = useSignInForm();
  const { control } = form;
  const pendingMethod = submission.isPending ? method : null;

  return (
    <AuthCardScreen
      title="Gable"
      subtitle="Every record of your home and car"
      prompt="New here?"
      promptAction={{
        label: 'Create an account',
        onPress: () => navigation.navigate('SignUp', { email: form.getValues('email') }),
      }}
    >
      <FormProvider {...form}>
        {isSessionExpired && (
          <Notice
            icon="information-outline"
            tone="info"
            message="You’ve been signed out. Sign in again, and any changes you made will sync."
          />
        )}
        <EmailField control={control} name="email" label="Email" nextName="password" />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => startSignIn('password')}
        />
        <ForgotPasswordButton
          isPending={pendingMethod === 'passwordReset'}
          onPress={() => startSignIn('passwordReset')}
        />
        <ActionErrorNotice action={submission} />
        <FilledButton
          label="Sign in"
          isPending={pendingMethod === 'password'}
          onPress={() => startSignIn('password')}
        />
        <FilledButton
          variant="secondary"
          icon="email-outline"
          label="Email me a sign-in link"
          isPending={pendingMethod === 'magicLink'}
          onPress={() => startSignIn('magicLink')}
        />
      </FormProvider>
    </AuthCardScreen>
  );
}
