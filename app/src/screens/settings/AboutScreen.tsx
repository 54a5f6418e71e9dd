import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { LIMITS } from '@repfellow/contract';
import Constants from 'expo-constants';

import { Screen, TopBar } from '../../components/layout';
import {
  AppText,
  Column,
  FactLine,
  Icon,
  ListRow,
  Panel,
  SectionName,
} from '../../components/ui';
import { showFailure } from '../../services/toasts';

const READERS = [
  {
    icon: 'people-outline',
    text: 'Members who can find you',
    detail:
      'Your name, age, city, gym, goals, level, styles, schedule, bio and photos. Also Ready Today, how many sessions you completed, and roughly when you were last active.',
  },
  {
    icon: 'chatbubbles-outline',
    text: 'Each buddy',
    detail:
      'Your messages and sessions with them, and when you are typing or have read theirs.',
  },
  {
    icon: 'shield-outline',
    text: 'Moderators',
    detail: `After a report: who sent it, the reported profile, and the last ${LIMITS.reportMessages} messages between the two.`,
  },
  {
    icon: 'lock-closed-outline',
    text: 'No other member',
    detail:
      'Your email, your points, whom you skipped or blocked, and the token that lets us notify your phone. Your gender is not shown, and serves only “Who can find me”.',
  },
  {
    icon: 'cloud-outline',
    text: 'Apple and Google',
    detail:
      'Notifications reach your phone through them, and Google draws the maps. Repfellow never reads your location, and has no ads or trackers.',
  },
  {
    icon: 'trash-outline',
    text: 'After you delete your account',
    detail:
      'Your email, profile and photos are erased. Messages, past sessions and reports stay, under “Former member”.',
  },
] as const;

const CREDITS = [
  {
    title: 'GeoNames',
    detail: 'Cities and time zones, adapted. CC BY 4.0.',
    url: 'https://www.geonames.org',
  },
  {
    title: '© OpenStreetMap contributors',
    detail: 'Imported gyms. Open Database License (ODbL).',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'name-suggestion-index',
    detail: 'Names of gym chains. BSD 3-Clause.',
    url: 'https://github.com/osmlab/name-suggestion-index',
  },
  {
    title: 'Open Peeps',
    detail: 'Portraits by Pablo Stanley. CC0.',
    url: 'https://www.openpeeps.com',
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<TopBar title="About" />}>
      <SectionName>What we collect, and who sees it</SectionName>
      <Panel>
        <Column gap="md">
          {READERS.map((reader) => (
            <FactLine key={reader.text} {...reader} />
          ))}
        </Column>
      </Panel>

      <SectionName>Credits</SectionName>
      <Panel rows>
        {CREDITS.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            {...credit}
            trailing={<Icon name="open-outline" color="muted" />}
            onPress={() => Linking.openURL(url).catch(showFailure)}
          />
        ))}
      </Panel>
      <AppText variant="small" color="muted" center>
        Repfellow {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
