import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { type ProfileGap, widestGap } from '@repfellow/contract';

import { AudienceSheet } from '../../../components/profile/AudienceSheet';
import type { StepNumber } from '../../../components/profile/steps';
import { ListRow, Panel } from '../../../components/ui';
import { useMe } from '../../../store/me';
import { palette } from '../../../theme';

interface Hint {
  title: string;
  detail: string;
  /** Without a step, it opens "Who can find me". */
  step?: StepNumber;
}

const HINTS: Record<ProfileGap, Hint> = {
  paused: {
    title: 'Let people find you again',
    detail: 'While you are paused, you are in nobody’s Discover.',
  },
  gym: {
    title: 'Add your gym',
    detail: 'A shared gym counts most in a match.',
    step: 4,
  },
  goals: {
    title: 'Add another goal',
    detail: 'Each goal you share makes a better match.',
    step: 2,
  },
  slots: {
    title: 'Add more times',
    detail: 'More times give more people to train with.',
    step: 3,
  },
  styles: {
    title: 'Add another style',
    detail: 'Each style you share makes a better match.',
    step: 2,
  },
  bio: {
    title: 'Write a short bio',
    detail: 'It gives people a reason to connect.',
    step: 4,
  },
};

/** Names the one thing that would most improve the member's matches. */
export function MatchHint(): ReactElement {
  const { navigate } = useNavigation();
  const gap = widestGap(useMe());
  const [choosingAudience, setChoosingAudience] = useState(false);
  const hint = gap && HINTS[gap];

  return (
    <>
      {hint && (
        <Panel rows style={styles.hint}>
          <ListRow
            icon="bulb-outline"
            title={hint.title}
            detail={hint.detail}
            onPress={() =>
              hint.step
                ? navigate('ProfileEditor', { step: hint.step })
                : setChoosingAudience(true)
            }
          />
        </Panel>
      )}
      {choosingAudience && (
        <AudienceSheet onClose={() => setChoosingAudience(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { backgroundColor: palette.tint },
});
