import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ReportFile } from '@repfellow/contract';

import {
  AppText,
  Panel,
  Row,
  SectionName,
  ServerImage,
  Tappable,
} from '../../../components/ui';
import { corners } from '../../../theme';

export function ReportedProfile({
  report,
}: {
  report: ReportFile;
}): ReactElement | null {
  const { target, photos, bio, birthYear, cityName, gymName } = report;
  const [enlargedId, setEnlargedId] = useState<string | null>(null);
  if (target.status === 'deleted') return null;

  return (
    <>
      <SectionName>Profile</SectionName>
      <Panel>
        <Row wrap>
          {photos.map(({ id, kind, url }) => (
            <Tappable
              key={id}
              aria-label={`A ${kind} photo of ${target.displayName}`}
              aria-expanded={id === enlargedId}
              onPress={() => setEnlargedId(id === enlargedId ? null : id)}
              style={id === enlargedId ? styles.large : styles.small}
            >
              {/* Uncropped, since what was reported may be at the edge. */}
              <ServerImage
                path={url}
                contentFit="contain"
                style={styles.photo}
              />
            </Tappable>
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
  small: { width: '48%' },
  large: { width: '100%' },
  photo: { aspectRatio: 1, borderRadius: corners.md },
});
