import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, NewReport, REPORT_REASONS } from '@repfellow/contract';
import { randomUUID } from 'expo-crypto';

import { Sheet } from '../../components/layout';
import {
  AppText,
  BoundTextField,
  Chip,
  ChipGroup,
  PillButton,
} from '../../components/ui';
import { BLOCK_EFFECTS, useBlock } from '../../hooks/useBlock';
import { mayDiscard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import type { MemberRoutes, MemberScreenProps } from '../../navigation/routes';
import { services } from '../../services';
import { REASON_NAMES } from './wording';

interface StepProps {
  subject: MemberRoutes['Report'];
  onClose: () => void;
}

export function ReportScreen({
  route,
  navigation,
}: MemberScreenProps<'Report'>): ReactElement {
  const [sent, setSent] = useState(false);
  const step = { subject: route.params, onClose: navigation.goBack };
  return sent ? (
    <BlockOffer {...step} />
  ) : (
    <ReportForm {...step} onSent={() => setSent(true)} />
  );
}

function ReportForm({
  subject: { userId: targetId, displayName, inviteCode },
  onClose,
  onSent,
}: StepProps & { onSent: () => void }): ReactElement {
  // One id for the sheet, so that a retry can't report twice.
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(NewReport.pick({ reason: true, text: true })),
    defaultValues: { text: '' },
  });
  const submit = useSubmit(form, async (values) => {
    await services().api.report({ id, targetId, inviteCode, ...values });
    onSent();
  });

  async function close(): Promise<void> {
    const blank = !form.getValues('text')?.trim();
    if (blank || (await mayDiscard('this report'))) onClose();
  }

  return (
    <Sheet
      title={`Report ${displayName}`}
      onClose={close}
      footer={
        <PillButton
          label="Send report"
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      <AppText variant="small" color="muted">
        A moderator will see this, with the last {LIMITS.reportMessages}{' '}
        messages between you two. The member isn’t told who reported them.
      </AppText>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChipGroup
            role="radiogroup"
            label="Reason"
            error={fieldState.error?.message}
          >
            {REPORT_REASONS.map((reason) => (
              <Chip
                key={reason}
                role="radio"
                label={REASON_NAMES[reason]}
                selected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </ChipGroup>
        )}
      />
      <BoundTextField
        control={form.control}
        name="text"
        label="What happened? (optional)"
        limit={LIMITS.reportText}
        multiline
      />
    </Sheet>
  );
}

function BlockOffer({ subject, onClose }: StepProps): ReactElement {
  const block = useBlock();
  return (
    <Sheet
      title="Report sent"
      onClose={onClose}
      footer={
        <>
          <PillButton
            kind="danger"
            label="Block"
            busy={block.busy}
            onPress={() => block.run(subject)}
          />
          <PillButton kind="plain" label="Not now" onPress={onClose} />
        </>
      }
    >
      <AppText>
        Thank you. Do you want to block {subject.displayName} as well?
      </AppText>
      <AppText color="muted">{BLOCK_EFFECTS}</AppText>
    </Sheet>
  );
}
