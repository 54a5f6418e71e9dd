import { type ReactElement, useEffect, useState } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import { Screen, TabTitle } from '../../components/layout';
import { Loadable, RoundButton } from '../../components/ui';
import type { TabRoutes } from '../../navigation/routes';
import { useFromNow } from '../../store/clock';
import { useMe } from '../../store/me';
import { useAgenda } from '../../store/sessions';
import { calendarDay } from '../../utils/dates';
import { OneDay } from './Schedule/OneDay';
import { SevenDays } from './Schedule/SevenDays';
import { UpcomingAndPast } from './Schedule/UpcomingAndPast';
import { WeeklyGoal } from './Schedule/WeeklyGoal';

export function ScheduleScreen({
  navigation: tab,
}: BottomTabScreenProps<TabRoutes>): ReactElement {
  const navigation = useNavigation();
  const { city } = useMe();
  const agenda = useAgenda();
  const today = useFromNow((now) => calendarDay(now, city?.timeZone));
  const [day, setDay] = useState<string>();
  const plan = (): void => navigation.navigate('SessionEditor', {});

  // One day's view hides what the tab's badge points to.
  useEffect(() => tab.addListener('tabPress', () => setDay(undefined)), [tab]);
  useEffect(() => setDay(undefined), [today]);

  return (
    <Screen
      scroll={!!day}
      header={
        <>
          <TabTitle
            title="Schedule"
            action={
              <RoundButton icon="add" label="New session" onPress={plan} />
            }
          />
          <SevenDays
            today={today}
            picked={day}
            sessions={agenda.data?.thisWeek ?? []}
            onPick={setDay}
          />
        </>
      }
    >
      {day ? (
        <Loadable query={agenda}>
          {({ thisWeek }) => (
            <OneDay
              day={day}
              today={today}
              thisWeek={thisWeek}
              onClose={() => setDay(undefined)}
            />
          )}
        </Loadable>
      ) : (
        <UpcomingAndPast
          onPlan={plan}
          above={
            agenda.data && (
              <WeeklyGoal completed={agenda.data.completedThisWeek} />
            )
          }
        />
      )}
    </Screen>
  );
}
