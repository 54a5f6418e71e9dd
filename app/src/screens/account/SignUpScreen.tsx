import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { CodeAnswer, Credentials } from '@repfellow/contract';

import { StepFrame } from '../../components/layout';
import { useSubmit } from '../../hooks/useSubmit';
import { services } from '../../services';
import { enterAccount } from '../../store/login';
import { CodeField, EmailField, PasswordField } from './fields';
import { SendAgainButton } from './SendAgainButton';
import { type SentCode, useMailedCode } from './useMailedCode';

export function SignUpScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(Credentials),
    defaultValues: { email: '', password: '' },
  });
  const { sent, send } = useMailedCode(services().auth.signUp);
  const submit = useSubmit(form, send);
  if (sent) return <CodeStep sent={sent} />;

  return (
    <StepFrame
      title="Create your account"
      lead="We’ll email you a code to check that the address is yours. Other members never see it."
      action={{ label: 'Send my code', ...submit }}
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
        choosing
        onSubmitEditing={submit.run}
      />
    </StepFrame>
  );
}

function CodeStep({ sent }: { sent: SentCode }): ReactElement {
  const form = useForm({
    resolver: zodResolver(CodeAnswer.omit({ ticket: true })),
    defaultValues: { code: '' },
  });
  const submit = useSubmit(form, async ({ code }) =>
    enterAccount(
      await services().auth.verifySignUp({ ticket: sent.ticket, code })
    )
  );

  return (
    <StepFrame
      title="Check your email"
      lead={`We wrote to ${sent.email}. If nothing comes, look in your spam folder.`}
      action={{ label: 'Create account', ...submit }}
    >
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submit.run}
      />
      <SendAgainButton sent={sent} onSent={() => form.resetField('code')} />
    </StepFrame>
  );
}
