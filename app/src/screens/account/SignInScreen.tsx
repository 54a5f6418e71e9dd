import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { isRefusal, SignInFields } from '@repfellow/contract';

import { StepFrame } from '../../components/layout';
import { FieldProblem, PillButton } from '../../components/ui';
import { useSubmit } from '../../hooks/useSubmit';
import type { GuestScreenProps } from '../../navigation/guestRoutes';
import { services } from '../../services';
import { enterAccount } from '../../store/login';
import { EmailField, PasswordField } from './fields';

export function SignInScreen({
  navigation,
}: GuestScreenProps<'SignIn'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(SignInFields),
    defaultValues: { email: '', password: '' },
  });
  const submit = useSubmit(form, async (credentials) => {
    try {
      await enterAccount(await services().auth.signIn(credentials));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      form.setError('root', { message: error.message });
    }
  });

  return (
    <StepFrame
      title="Welcome back"
      lead="Sign in with your email and password."
      action={{ label: 'Sign in', ...submit }}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submit.run}
      />
      <FieldProblem message={form.formState.errors.root?.message} />
      <PillButton
        kind="link"
        label="Forgot password?"
        onPress={() =>
          navigation.navigate('LostPassword', {
            email: form.getValues('email'),
          })
        }
      />
    </StepFrame>
  );
}
