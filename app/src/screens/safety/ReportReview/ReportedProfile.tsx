import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReportFile } from '@repfellow/contract';

import { AppText, Panel, Row, ServerImage } from '../../../components/ui';
import { radius } from '../../../theme';

export function ReportedProfile({
  report,
}: {
  report: ReportFile;
}): ReactElement | null {
  const { target, photos, bio, birthYear, cityName, gymName } = report;
  if (target.status === 'deleted') return null;

  return (
    <>
      <AppText role="heading" variant="strong">
        Profile
      </AppText>
      <Panel>
        <Row wrap>
          {photos.map(({ id, kind, url }) => (
            // Uncropped, since what was reported may be at the edge.
            <ServerImage
              key={id}
              path={url}
              label={`A ${kind} photo of ${target.displayName}`}
              contentFit="contain"
              style={styles.photo}
            />
          ))}
        </Row>
        <AppText variant="small" color="muted">
          {[`Born ${birthYear}`, cityName, gymName].filter(Boolean).join(' · ')}
        </AppText>
        {!!bio && <AppText>{bio}</AppText>}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '48%', aspectRatio: 1, borderRadius: radius.md },
});
