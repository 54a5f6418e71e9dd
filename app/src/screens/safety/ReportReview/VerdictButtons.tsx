import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueuedReport, Verdict } from '@repfellow/contract';

import { AppText, PillButton, Row } from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { services } from '../../../services';
import { showToast } from '../../../services/toasts';
import { confirm } from '../../../store/prompts';
import { refreshLists } from '../../../store/queries';

const WORDING = {
  dismiss: {
    title: 'Dismiss this report?',
    body: 'It leaves the queue, and no longer counts toward hiding the profile.',
    action: 'Dismiss report',
    kind: 'main',
    done: 'The report is dismissed.',
  },
  hide: {
    title: 'Hide this profile?',
    body: 'They leave Discover, and can’t send or get requests. Their buddies carry on.',
    action: 'Hide profile',
    kind: 'main',
    done: 'The profile is hidden.',
  },
  suspend: {
    title: 'Suspend this member?',
    body: 'They are signed out and can’t sign in. Their requests are withdrawn and their sessions cancelled.',
    action: 'Suspend',
    kind: 'danger',
    done: 'The member is suspended.',
  },
} as const;

interface Props {
  report: QueuedReport;
  onDecided: () => void;
}

export function VerdictButtons({ report, onDecided }: Props): ReactElement {
  const decide = useAttempt(async (verdict: Verdict) => {
    await services().api.decideReport({ id: report.id, verdict });
    onDecided();
    showToast({ tone: 'done', text: WORDING[verdict].done });
    await refreshLists('moderation');
  });
  if (report.status !== 'open')
    return (
      <AppText color="muted" center>
        This report has been decided.
      </AppText>
    );

  return (
    <Row wrap>
      {(['hide', 'suspend', 'dismiss'] as const).map((verdict) => (
        <PillButton
          key={verdict}
          kind={verdict === 'suspend' ? 'danger' : 'plain'}
          label={WORDING[verdict].action}
          disabled={decide.busy}
          grow
          style={styles.half}
          onPress={async () => {
            if (await confirm(WORDING[verdict])) await decide.run(verdict);
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { minWidth: '45%' },
});
