import type { ReactNode } from 'react';
import { useLocale, useToday } from '../../hooks/useAppState';
import { useServices, type PickerProps } from '../../hooks/useServices';
import { formatClock, formatDay } from '../../lib/time/timeWords';

type Props = Omit<PickerProps, 'mode' | 'text'>;

export function DatePicker(props: Props): ReactNode {
  const { Picker } = useServices();
  const today = useToday();
  return (
    <Picker
      {...props}
      mode="date"
      text={props.value ? formatDay(props.value, today) : 'Pick a date'}
    />
  );
}

export function ClockPicker(props: Props): ReactNode {
  const { Picker } = useServices();
  const locale = useLocale();
  return (
    <Picker
      {...props}
      mode="time"
      text={props.value ? formatClock(props.value, locale) : 'Pick a time'}
    />
  );
}
