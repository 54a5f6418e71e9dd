import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Candidate } from '@repfellow/contract';

import { ReadyChip } from '../../../components/people/ReadyChip';
import {
  AppText,
  Column,
  InfoPill,
  PillButton,
  Row,
  ServerImage,
  Tappable,
} from '../../../components/ui';
import { corners, palette, space } from '../../../theme';
import { LEVEL_NAMES } from '../../../utils/words';
import { describeSharedTimes, nameTraining } from '../matchWords';
import { NameLine } from '../NameLine';

/** A tall photo is cropped here, and its face is most often above the middle. */
const FACE_POSITION = { top: '25%', left: '50%' };

interface Props {
  member: Candidate;
  onSkip: (member: Candidate) => void;
  onConnect: (member: Candidate) => void;
}

export const CandidateCard = memo(function CandidateCard({
  member,
  onSkip,
  onConnect,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { displayName, shared, otherCity } = member;
  const inCommon = nameTraining(shared);

  return (
    <View role="article" style={styles.card}>
      <Tappable
        accessibilityHint="Opens their profile"
        onPress={() =>
          navigation.navigate('MemberProfile', { userId: member.id })
        }
      >
        <ServerImage
          path={member.cardUrl}
          contentPosition={FACE_POSITION}
          style={styles.photo}
        />
        <Column gap="sm" style={styles.about}>
          <NameLine member={member}>
            <InfoPill label={LEVEL_NAMES[member.level]} />
          </NameLine>
          {(shared.gym || inCommon.length > 0) && (
            <Row gap="xs" wrap>
              {shared.gym && (
                <InfoPill tone="tint" icon="location" label="Your gym" />
              )}
              {inCommon.map((label) => (
                <InfoPill key={label} tone="tint" label={label} />
              ))}
            </Row>
          )}
          <AppText variant="small" color="muted">
            {describeSharedTimes(shared.slots)}
          </AppText>
        </Column>
        <Row wrap style={styles.overPhoto}>
          <ReadyChip until={member.readyTodayUntil} />
          {!!otherCity && <InfoPill icon="navigate" label={otherCity} />}
        </Row>
      </Tappable>
      <Row wrap style={styles.actions}>
        <PillButton
          kind="plain"
          label="Skip"
          aria-label={`Skip ${displayName}`}
          grow
          onPress={() => onSkip(member)}
        />
        <PillButton
          label="Connect"
          aria-label={`Connect with ${displayName}`}
          style={styles.connect}
          onPress={() => onConnect(member)}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: corners.lg,
    backgroundColor: palette.card,
  },
  photo: { width: '100%', aspectRatio: 3 / 2 },
  overPhoto: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: space.md,
  },
  about: { padding: space.md, paddingBottom: space.sm },
  actions: { padding: space.md, paddingTop: space.xs },
  connect: { flexGrow: 3 },
});
