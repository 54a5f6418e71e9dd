import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@repfellow/contract';

import type { StepNumber } from '../../../components/profile/steps';
import { ListRow, Panel } from '../../../components/ui';
import { useMe } from '../../../store/me';
import { useUploads } from '../../../store/photos';
import {
  counted,
  GOAL_NAMES,
  LEVEL_NAMES,
  STYLE_NAMES,
} from '../../../utils/words';

const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Each part of the profile in a line, which opens its editor. */
export function ProfileRows(): ReactElement {
  const { navigate } = useNavigation();
  const me = useMe();
  const failures = useUploads().filter(({ failed }) => failed).length;
  const edit = (step: StepNumber) => () => navigate('ProfileEditor', { step });

  return (
    <Panel rows>
      <ListRow
        icon="person-outline"
        title="Name, age and city"
        detail={dotted(`Born ${me.birthYear}`, me.city?.name)}
        onPress={edit(1)}
      />
      <ListRow
        icon="flame-outline"
        title="Training"
        detail={dotted(
          me.level && LEVEL_NAMES[me.level],
          me.goals.map((goal) => GOAL_NAMES[goal]).join(', '),
          me.styles.map((style) => STYLE_NAMES[style]).join(', ')
        )}
        onPress={edit(2)}
      />
      <ListRow
        icon="time-outline"
        title="Times"
        detail={`${counted(me.slots.length, 'time')} a week`}
        onPress={edit(3)}
      />
      <ListRow
        icon="barbell-outline"
        title="Gym and bio"
        detail={dotted(me.gym?.name ?? 'No gym yet', !me.bio && 'No bio yet')}
        onPress={edit(4)}
      />
      <ListRow
        icon="images-outline"
        title="Photos"
        detail={dotted(
          `${me.photos.length} of ${LIMITS.photos}`,
          failures > 0 && `${counted(failures, 'upload')} failed`
        )}
        onPress={() => navigate('Photos')}
      />
    </Panel>
  );
}
