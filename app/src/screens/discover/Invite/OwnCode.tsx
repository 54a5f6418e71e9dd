import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spellInviteCode } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import { AppText, Panel, PillButton } from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { renewInvite } from '../../../store/invites';
import { useMe } from '../../../store/me';
import { confirm } from '../../../store/prompts';
import { space } from '../../../theme';

export function OwnCode({ code }: { code: string }): ReactElement {
  const [mainPhoto] = useMe().photos;
  const renew = useAttempt(renewInvite);

  async function askToRenew(): Promise<void> {
    const agreed = await confirm({
      title: 'Get a new code?',
      body: 'The code and links that you have shared stop working. Your buddies and open requests stay.',
      action: 'Replace my code',
    });
    if (agreed) await renew.run();
  }

  return (
    <Panel style={styles.ticket}>
      {mainPhoto && <Portrait person={mainPhoto} size={96} />}
      <AppText variant="small" color="muted" style={styles.label}>
        Your invite code
      </AppText>
      <AppText selectable variant="heading" center style={styles.code}>
        {spellInviteCode(code)}
      </AppText>
      <PillButton
        kind="link"
        icon="refresh"
        label="Get a new code"
        busy={renew.busy}
        onPress={askToRenew}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', paddingTop: space.lg },
  label: { marginTop: space.sm },
  code: { letterSpacing: 2 },
});
