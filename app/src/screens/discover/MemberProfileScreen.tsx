import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRefusal } from '@repfellow/contract';
import { LinearGradient } from 'expo-linear-gradient';

import { Screen, TopBar } from '../../components/layout';
import { GymCard } from '../../components/places/GymCard';
import { SlotGrid } from '../../components/profile/SlotGrid';
import { Column, Loadable, RoundButton } from '../../components/ui';
import { useSafetyMenu } from '../../hooks/useSafetyMenu';
import type { MemberScreenProps } from '../../navigation/routes';
import { useMemberProfile } from '../../store/discover';
import { showMenu } from '../../store/prompts';
import { colors, spacing } from '../../theme';
import { Introduction } from './MemberProfile/Introduction';
import { MatchPanel } from './MemberProfile/MatchPanel';
import { PhotoPager } from './MemberProfile/PhotoPager';
import { RelationshipAction } from './MemberProfile/RelationshipAction';
import { TrainingPanel } from './MemberProfile/TrainingPanel';

export function MemberProfileScreen({
  route,
}: MemberScreenProps<'MemberProfile'>): ReactElement {
  const { userId, inviteCode } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const safetyEntries = useSafetyMenu(inviteCode);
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
      key={userId}
      bleed
      scroll={false}
      footer={
        !isMe && <RelationshipAction member={member} inviteCode={inviteCode} />
      }
      header={
        <View style={[styles.overPhoto, { paddingTop: top + spacing.sm }]}>
          <LinearGradient
            colors={[colors.scrim, 'transparent']}
            style={[styles.behindStatusBar, { height: top * 1.5 }]}
          />
          <TopBar
            action={
              !isMe && (
                <RoundButton
                  icon="ellipsis-horizontal"
                  label="More options"
                  onPress={() =>
                    showMenu(member.displayName, safetyEntries(member))
                  }
                />
              )
            }
          />
        </View>
      }
    >
      <ScrollView contentContainerStyle={isMe && { paddingBottom: bottom }}>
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
  overPhoto: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  behindStatusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  body: { padding: spacing.md },
});
