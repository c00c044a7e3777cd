import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Switch } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Row';

type Props = { name: string; label: string; onSwitched?: (isOn: boolean) => void };

export function SwitchField({ name, label, onSwitched }: Props): ReactNode {
  const { field } = useController({ name });

  function change(isOn: boolean): void {
    field.onChange(isOn);
    onSwitched?.(isOn);
  }

  return (
    <Card style={styles.line}>
      <AppText aria-hidden style={styles.label}>
        {label}
      </AppText>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={change}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.text}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
