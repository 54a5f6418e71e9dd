import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import { corners, palette, space, typeScale } from '../../theme';
import { showDay, showTime } from '../../utils/dates';
import type { StartPickerProps } from '../startPicker';

export function PhoneStartPicker(props: StartPickerProps): ReactElement {
  if (Platform.OS === 'android') return <StartDialogs {...props} />;
  return (
    <SystemPicker
      mode="datetime"
      display="inline"
      themeVariant="dark"
      accentColor={palette.accent}
      value={props.value}
      timeZoneName={props.timeZone}
      minimumDate={props.earliest}
      maximumDate={props.latest}
      onValueChange={(_event, picked) => props.onChange(picked)}
      style={styles.calendar}
    />
  );
}

/** Android has no inline picker, and none for date and time together. */
function StartDialogs({
  value,
  timeZone,
  earliest,
  latest,
  onChange,
}: StartPickerProps): ReactElement {
  function askTime(day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      timeZoneName: timeZone,
      onValueChange: (_event, picked) => onChange(picked),
    });
  }

  function askDateThenTime(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      timeZoneName: timeZone,
      minimumDate: earliest,
      maximumDate: latest,
      onValueChange: (_event, day) => {
        onChange(day);
        askTime(day);
      },
    });
  }

  return (
    <View style={styles.fields}>
      <DialogOpener
        label="Date"
        shown={showDay(value, timeZone)}
        onPress={askDateThenTime}
      />
      <DialogOpener
        label="Time"
        shown={showTime(value, timeZone)}
        onPress={() => askTime(value)}
      />
    </View>
  );
}

interface OpenerProps {
  label: string;
  shown: string;
  onPress: () => void;
}

function DialogOpener({ label, shown, onPress }: OpenerProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.shown}>{shown}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: corners.md,
    backgroundColor: palette.card,
  },
  pressed: { backgroundColor: palette.raised },
  label: { ...typeScale.small, color: palette.muted },
  shown: { ...typeScale.heading, color: palette.text },
});
