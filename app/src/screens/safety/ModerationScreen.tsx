import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, TopBar } from '../../components/layout';
import { SegmentTabs } from '../../components/ui';
import { space } from '../../theme';
import { ReportQueue } from './Moderation/ReportQueue';
import { RestrictedMembers } from './Moderation/RestrictedMembers';

const TABS = { reports: 'Open reports', restricted: 'Restricted' };

export function ModerationScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof TABS>('reports');
  return (
    <Screen header={<TopBar title="Moderation" />} scroll={false}>
      <View style={styles.tabs}>
        <SegmentTabs labels={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'reports' ? <ReportQueue /> : <RestrictedMembers />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.md, paddingBottom: space.md },
});
