import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { loggedTimeAt, MINUTE } from '../../lib/time/loggedTime';
import { draftOfDate, draftOfTime, type TimeDraft } from '../../lib/time/timeDraft';
import { IconButton } from '../Buttons';
import { Chip, ChipRow } from '../Chips';
import { Field } from './Field';
import { ClockPicker, DatePicker } from './Pickers';

const QUICK_TIMES = [
  { text: 'Now', minutesAgo: 0 },
  { text: '30 min ago', minutesAgo: 30 },
  { text: '2 h ago', minutesAgo: 120 },
];

type Props = {
  name: string;
  label: string;
  optional?: boolean;
  /** Fields whose errors can be mended by changing this one. */
  affects?: string[];
};

export function DateAndTimeField({ name, label, optional = false, affects }: Props): ReactNode {
  const { now } = useServices();
  const { field } = useController({ name, rules: { deps: affects } });
  const time: TimeDraft = field.value;
  return (
    <Field name={name} label={label}>
      <View style={styles.line}>
        <View style={styles.wide}>
          <DatePicker
            label={`${label} date`}
            value={time.date}
            onChange={(date) => field.onChange({ ...time, date })}
          />
        </View>
        <ClockPicker
          label={label}
          value={time.clock}
          onChange={(clock) => field.onChange({ ...time, clock })}
        />
        {optional && time.clock && (
          <ClearButton label={label} onPress={() => field.onChange(draftOfDate(time.date))} />
        )}
      </View>
      <ChipRow>
        {QUICK_TIMES.map(({ text, minutesAgo }) => (
          <Chip
            key={text}
            label={text}
            spokenLabel={`${label} ${text.toLowerCase()}`}
            onPress={() => field.onChange(draftOfTime(loggedTimeAt(now() - minutesAgo * MINUTE)))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function DateField({ name, label, optional = false, affects }: Props): ReactNode {
  const { field } = useController({ name, rules: { deps: affects } });
  return (
    <Field name={name} label={label}>
      <View style={styles.line}>
        <View style={styles.wide}>
          <DatePicker label={label} value={field.value} onChange={field.onChange} />
        </View>
        {optional && field.value && (
          <ClearButton label={label} onPress={() => field.onChange(null)} />
        )}
      </View>
    </Field>
  );
}

export function ClockField({ name, label }: Pick<Props, 'name' | 'label'>): ReactNode {
  const { field } = useController({ name });
  return (
    <Field name={name} label={label}>
      <ClockPicker label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function ClearButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} onPress={onPress} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: sizes.gap },
  wide: { flexGrow: 1 },
});
