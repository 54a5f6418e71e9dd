import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { ResetAnswer, ResetRequest } from '@repfellow/contract';

import { StepFrame } from '../../components/layout';
import { useSubmit } from '../../hooks/useSubmit';
import type { GuestScreenProps } from '../../navigation/guestRoutes';
import { services } from '../../services';
import { enterAccount } from '../../store/login';
import { CodeField, EmailField, PasswordField } from './fields';
import { SendAgainButton } from './SendAgainButton';
import { type SentCode, useMailedCode } from './useMailedCode';

export function LostPasswordScreen({
  route,
}: GuestScreenProps<'LostPassword'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(ResetRequest),
    defaultValues: { email: route.params.email },
  });
  const { sent, send } = useMailedCode(services().auth.requestReset);
  const submit = useSubmit(form, send);
  if (sent) return <NewPasswordStep sent={sent} />;

  return (
    <StepFrame
      title="Reset your password"
      lead="Enter the address that you signed up with, and we’ll email you a code."
      action={{ label: 'Send my code', ...submit }}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={submit.run}
      />
    </StepFrame>
  );
}

function NewPasswordStep({ sent }: { sent: SentCode }): ReactElement {
  const form = useForm({
    resolver: zodResolver(ResetAnswer.omit({ ticket: true })),
    defaultValues: { code: '', password: '' },
  });
  const submit = useSubmit(form, async (answer) =>
    enterAccount(
      await services().auth.verifyReset({ ticket: sent.ticket, ...answer })
    )
  );

  return (
    <StepFrame
      title="Check your email"
      lead={`We wrote to ${sent.email}. A new password signs you out on every other phone.`}
      action={{ label: 'Save and sign in', ...submit }}
    >
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        choosing
        onSubmitEditing={submit.run}
      />
      <SendAgainButton sent={sent} onSent={() => form.resetField('code')} />
    </StepFrame>
  );
}
