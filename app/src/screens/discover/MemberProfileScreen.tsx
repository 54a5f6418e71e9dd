import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRefusal } from '@repfellow/contract';

import { Screen, TopBar } from '../../components/layout';
import { GymCard } from '../../components/places/GymCard';
import { SlotGrid } from '../../components/profile/SlotGrid';
import { Column, Loadable } from '../../components/ui';
import type { MemberRoutes, MemberScreenProps } from '../../navigation/routes';
import { useMemberProfile } from '../../store/discover';
import { space } from '../../theme';
import { Introduction } from './MemberProfile/Introduction';
import { MatchPanel } from './MemberProfile/MatchPanel';
import { PhotoPager } from './MemberProfile/PhotoPager';
import { ProfileBar } from './MemberProfile/ProfileBar';
import { RelationshipAction } from './MemberProfile/RelationshipAction';
import { TrainingPanel } from './MemberProfile/TrainingPanel';

const MOST_OF_PHOTO = 200;

export function MemberProfileScreen({
  route,
}: MemberScreenProps<'MemberProfile'>): ReactElement {
  // An invite link can put another member on the open screen.
  return <Profile key={route.params.userId} {...route.params} />;
}

function Profile({
  userId,
  inviteCode,
}: MemberRoutes['MemberProfile']): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [pastPhoto, setPastPhoto] = useState(false);
  const query = useMemberProfile(userId, inviteCode);
  const member = query.data;

  if (!member || isRefusal(query.error, 'not_found')) {
    return (
      <Screen header={<TopBar />}>
        <Loadable query={query}>{() => null}</Loadable>
      </Screen>
    );
  }

  const isMe = member.relationship.kind === 'self';
  const shared = isMe ? undefined : member.shared;
  return (
    <Screen
      bleed
      scroll={false}
      header={
        <ProfileBar member={member} inviteCode={inviteCode} solid={pastPhoto} />
      }
      footer={
        !isMe && <RelationshipAction member={member} inviteCode={inviteCode} />
      }
    >
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastPhoto(nativeEvent.contentOffset.y > MOST_OF_PHOTO)
        }
        contentContainerStyle={isMe && { paddingBottom: bottom }}
      >
        <PhotoPager name={member.displayName} photos={member.photos} />
        <Column gap="md" style={styles.body}>
          <Introduction member={member} />
          {!isMe && <MatchPanel member={member} />}
          <SlotGrid slots={member.slots} shared={shared?.slots} />
          <TrainingPanel member={member} shared={shared} />
          {member.gym && <GymCard gym={member.gym} />}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.md },
});
