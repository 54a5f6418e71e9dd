import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MemberProfile } from '@repfellow/contract';
import { LinearGradient } from 'expo-linear-gradient';

import { TopBar } from '../../../components/layout';
import { RoundButton } from '../../../components/ui';
import { useSafetyMenu } from '../../../hooks/useSafetyMenu';
import { showMenu } from '../../../store/prompts';
import { palette, space } from '../../../theme';

interface Props {
  member: MemberProfile;
  inviteCode?: string;
  /** Once text would pass behind the buttons instead of the photo. */
  solid: boolean;
}

export function ProfileBar({ member, inviteCode, solid }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const safetyEntries = useSafetyMenu(inviteCode);

  return (
    <View
      style={[
        styles.pinned,
        styles.bar,
        solid && styles.solid,
        { paddingTop: top + space.sm },
      ]}
    >
      {/* Keeps the status bar readable over a pale photo. */}
      <LinearGradient
        colors={[palette.scrim, 'transparent']}
        style={[styles.pinned, { height: top * 1.5 }]}
      />
      <TopBar
        title={solid ? member.displayName : undefined}
        action={
          member.relationship.kind !== 'self' && (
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
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: { zIndex: 1 },
  solid: { backgroundColor: palette.wash },
});
