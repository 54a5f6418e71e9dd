import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { ModerationStep, ReviewedMember } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import {
  AppText,
  BlankSlate,
  Column,
  PagedList,
  Panel,
  PillButton,
  Row,
} from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { services } from '../../../services';
import { showToast } from '../../../services/toasts';
import { confirm } from '../../../store/prompts';
import { refreshLists } from '../../../store/queries';
import { useRestrictions } from '../../../store/safety';
import { describeStep, showStamp } from '../wording';

export function RestrictedMembers(): ReactElement {
  const restore = useAttempt(async ({ id, displayName }: ReviewedMember) => {
    await services().api.restoreMember({ userId: id });
    showToast({ tone: 'done', text: `${displayName} is restored.` });
    await refreshLists('moderation');
  });

  async function askToRestore(member: ReviewedMember): Promise<void> {
    const agreed = await confirm({
      title: `Restore ${member.displayName}?`,
      body: 'They can sign in, be found in Discover and send requests again.',
      action: 'Restore',
      kind: 'main',
    });
    if (agreed) await restore.run(member);
  }

  return (
    <PagedList
      query={useRestrictions()}
      keyOf={({ member }) => member.id}
      renderItem={(step) => (
        <RestrictionCard
          step={step}
          onRestore={() => askToRestore(step.member)}
        />
      )}
      empty={
        <BlankSlate
          icon="people-outline"
          title="Nobody is hidden or suspended"
          body="Members who are appear here, and can be restored."
        />
      }
    />
  );
}

function RestrictionCard({
  step,
  onRestore,
}: {
  step: ModerationStep;
  onRestore: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { member, reportId } = step;
  return (
    <Panel>
      <Row gap="md">
        <Portrait person={member} />
        <Column grow>
          <AppText tight variant="strong">
            {member.displayName}
          </AppText>
          <AppText
            variant="small"
            color={member.status === 'suspended' ? 'error' : 'waiting'}
          >
            {describeStep(step)}
          </AppText>
          <AppText variant="small" color="muted">
            {showStamp(step.createdAt)}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        {!!reportId && (
          <PillButton
            kind="plain"
            label="See report"
            grow
            onPress={() => navigation.navigate('ReportReview', { reportId })}
          />
        )}
        <PillButton
          kind="plain"
          icon="arrow-undo"
          label="Restore"
          aria-label={`Restore ${member.displayName}`}
          grow
          onPress={onRestore}
        />
      </Row>
    </Panel>
  );
}
