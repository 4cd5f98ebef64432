import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useToday } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, toClockTime, toInstant, toIsoDate } from '@/lib/rules/dates';

import type { DateControlProps } from './controls';
import { useFieldStyles } from './Field';
import { ValueButton } from './ValueButton';

/** Any date on which the clocks do not change, to carry a time of day. */
const PLAIN_DAY = '2001-01-15';

const limit = (date: string | undefined, time: string) =>
  date ? new Date(toInstant(date, time)) : undefined;

/** A dialog on Android, and on iOS a wheel that unfolds below the field. */
export function DateControl(props: DateControlProps) {
  const { label, mode, value, onChange, earliest, latest, invalid, beside } = props;
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const shared = useFieldStyles();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const instant = mode === 'date' ? toInstant(value || today) : toInstant(PLAIN_DAY, value);

  function toggle() {
    // The wheel reports nothing until it is turned, so what it first shows must be the value.
    if (Platform.OS === 'ios' && !open && !value) onChange(today);
    setOpen(!open);
  }

  return (
    <>
      <View style={shared.line}>
        <ValueButton
          label={label}
          text={value ? formatDate(instant, i18n.language, mode) : t('forms.chooseDate')}
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          empty={!value}
          invalid={invalid}
          onPress={toggle}
        />
        {beside}
      </View>
      {open && (
        <DateTimePicker
          testID="date-picker"
          mode={mode}
          value={new Date(instant)}
          minimumDate={limit(earliest, '00:00')}
          maximumDate={limit(latest, '23:59')}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          locale={i18n.language}
          themeVariant="dark"
          textColor={colors.text}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, chosen) => {
            if (Platform.OS === 'android') setOpen(false);
            onChange(mode === 'date' ? toIsoDate(chosen) : toClockTime(chosen));
          }}
        />
      )}
    </>
  );
}
