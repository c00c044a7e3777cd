import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { STATE_NAMES, StateMark, STATES } from '../../components/charts/Legend';
import { PageParts } from '../../components/PageParts';
import { Card } from '../../components/Row';
import { Column, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { Page } from '../../constants/notices';
import { colors } from '../../constants/theme';
import type { State } from '../../lib/insights/reading';

const MEANINGS: Record<State, string> = {
  present: 'An entry shows it: a meal lists milk. Counts call this “present”.',
  noneLogged:
    'Entries could have shown it, and none does: meals list other ingredients. This describes the log, not your child.',
  notRecorded:
    'No entry could have shown it: no meals, or none with ingredients. It is never counted as a zero.',
};

const PARTS: Page['parts'] = [
  {
    heading: 'A day without an episode',
    text: 'Log a positive moment. That tells Daylark you were noting behavior that day, so it counts as recorded, with no episodes logged.',
  },
  {
    heading: 'Read the base first',
    text: '“Recorded” means logged or none logged. Averages use only recorded days, and say how many that is. Today stays out until it is over.',
  },
  {
    heading: 'Nights',
    text: 'A night is dated by its morning. When the outcome is night sleep or wakings, each day is paired with the night after it.',
  },
  {
    heading: 'Patterns, not causes',
    text: 'Something eaten on most days turns up before most events, so check it against the “Whole range” line. Bring what you notice to a qualified professional as a question.',
  },
];

export function HowToReadScreen(): ReactNode {
  return (
    <Screen title="How to read this">
      <Column>
        <Section icon="shapes" color={colors.insights} title="Three marks">
          {STATES.map((state) => (
            <Card key={state} accessible style={styles.state}>
              <StateMark state={state} size={24} />
              <View style={styles.words}>
                <AppText>{STATE_NAMES[state]}</AppText>
                <AppText variant="quiet">{MEANINGS[state]}</AppText>
              </View>
            </Card>
          ))}
        </Section>
        <PageParts parts={PARTS} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});
