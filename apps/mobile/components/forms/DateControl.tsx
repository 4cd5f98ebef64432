import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useToday } from '@/hooks/care/useNow';
import { useTheme } from '@/hooks/layout/useTheme';
import { useFormats } from '@/hooks/useFormats';
import { toClockTime, toInstant, toIsoDate } from '@/lib/rules/dates';

import type { DateControlProps } from './controls';
import { useFieldStyles } from './Field';
import { ValueButton } from './ValueButton';

const limit = (date: string | undefined, time: string) =>
  date ? new Date(toInstant(date, time)) : undefined;

/** A dialog on Android, and on iOS a wheel that unfolds below the field. */
export function DateControl(props: DateControlProps) {
  const { label, mode, value, onChange, earliest, latest, invalid, beside } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTheme();
  const shared = useFieldStyles();
  const today = useToday();
  const [opened, setOpened] = useState(false);
  const unfolded = opened && value !== '';
  const instant = mode === 'date' ? toInstant(value || today) : toInstant(today, value);

  const picker = {
    mode,
    value: new Date(instant),
    // A picker would move a saved date that has since left its range.
    minimumDate: limit(earliest && value && value < earliest ? value : earliest, '00:00'),
    maximumDate: limit(latest && value > latest ? value : latest, '23:59'),
    onValueChange: (_: unknown, chosen: Date) =>
      onChange(mode === 'date' ? toIsoDate(chosen) : toClockTime(chosen)),
  };

  function open() {
    // Android's component would reopen its dialog, losing the selection, on every render.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheel reports nothing until it is turned, so what it first shows must be the value.
    if (!value) onChange(today);
    setOpened(!unfolded);
  }

  return (
    <>
      <View style={shared.line}>
        <ValueButton
          label={label}
          text={value ? formats[mode](instant) : t('forms.chooseDate')}
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          empty={!value}
          invalid={invalid}
          onPress={open}
        />
        {beside}
      </View>
      {unfolded && (
        <DateTimePicker
          {...picker}
          testID="date-picker"
          display="spinner"
          locale={formats.locale}
          themeVariant="dark"
          textColor={colors.text}
        />
      )}
    </>
  );
}
