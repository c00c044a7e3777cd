import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, getYear, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useLocale } from '../../hooks/useAppState';
import { useServices, type PickerProps } from '../../hooks/useServices';
import { Button } from '../Buttons';
import { InputButton } from '../Input';
import { Sheet, SheetBody } from '../Sheet';

/** The system's own picker: a dialog on Android, and a calendar or a wheel in a sheet on iOS. */
export function PhonePicker({ mode, label, text, value, onChange }: PickerProps): ReactNode {
  const { now } = useServices();
  const { uses24HourClock } = useLocale();
  const [onSheet, setOnSheet] = useState<Date | null>(null);

  function open(): void {
    Keyboard.dismiss();
    const start = value === null ? new Date(now()) : asDate(mode, value, now());
    if (Platform.OS !== 'android') return setOnSheet(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: uses24HourClock,
      onValueChange: (_, picked) => choose(picked),
    });
  }

  function choose(picked: Date): void {
    setOnSheet(null);
    onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  return (
    <>
      <InputButton
        aria-label={`${label}: ${text}`}
        text={text}
        isBlank={value === null}
        onPress={open}
      />
      {onSheet && (
        <Sheet title={label} onClose={() => setOnSheet(null)}>
          <SheetBody>
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={onSheet}
              onValueChange={(_, picked) => setOnSheet(picked)}
              themeVariant="dark"
              accentColor={colors.primary}
              style={styles.picker}
            />
            <Button label="Done" onPress={() => choose(onSheet)} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

/** The part that is not being picked is fixed well away from any change of the clocks. */
function asDate(mode: PickerProps['mode'], value: string, now: number): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${getYear(now)}-01-15T${value}`);
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
