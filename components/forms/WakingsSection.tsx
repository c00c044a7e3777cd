import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { SleepDraft } from '../../lib/entries/drafts/sleepDraft';
import { AppText } from '../AppText';
import { IconButton } from '../Buttons';
import { Chip, ChipRow } from '../Chips';
import { TextField } from '../fields/TextField';
import { ClockField } from '../fields/TimeFields';
import { Card } from '../Row';
import { Section } from '../Section';

export function WakingsSection({ title }: { title: string }): ReactNode {
  const wakings = useFieldArray<SleepDraft, 'wakings'>({ name: 'wakings' });
  const { field: sleptThrough } = useController<SleepDraft, 'sleptThrough'>({
    name: 'sleptThrough',
  });
  const hasWakings = wakings.fields.length > 0;

  function addWaking(): void {
    sleptThrough.onChange(false);
    wakings.append({ clock: null, minutes: '', original: null });
  }

  return (
    <Section icon="eye" color={colors.sleep} title={title}>
      {wakings.fields.map(({ id }, index) => (
        <Card key={id} style={styles.waking}>
          <View style={styles.half}>
            <ClockField name={`wakings.${index}.clock`} label="Woke at" />
          </View>
          <View style={styles.half}>
            <TextField
              name={`wakings.${index}.minutes`}
              label="Minutes awake"
              inputMode="numeric"
            />
          </View>
          <View style={styles.remove}>
            <IconButton
              icon="close"
              label={`Remove waking ${index + 1}`}
              onPress={() => wakings.remove(index)}
            />
          </View>
        </Card>
      ))}
      <ChipRow>
        <Chip label="Add a waking" icon="add" onPress={addWaking} />
        {!hasWakings && (
          <Chip
            role="checkbox"
            label="Slept through"
            checked={sleptThrough.value}
            onPress={() => sleptThrough.onChange(!sleptThrough.value)}
          />
        )}
      </ChipRow>
      {!hasWakings && !sleptThrough.value && (
        <AppText variant="quiet">Not sure? Leave this blank and it stays not recorded.</AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  waking: { flexDirection: 'row', paddingRight: 0 },
  half: { flex: 1 },
  remove: { justifyContent: 'center', marginLeft: -8 },
});
