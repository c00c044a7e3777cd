import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useAppState';
import { useLogQuery } from '../../hooks/useLog';
import { TYPE_NAMES } from '../../lib/entries/entryWords';
import { evenParts } from '../../lib/insights/barParts';
import type { Coverage } from '../../lib/insights/coverage';
import { loadCoverage } from '../../lib/insights/insightsDb';
import { coverageWords } from '../../lib/insights/words/seriesWords';
import { lastDays } from '../../lib/time/dates';
import { AppText } from '../AppText';
import { Legend } from '../charts/Legend';
import { StateBar } from '../charts/StateBar';
import { useSectionWidth } from '../charts/useSectionWidth';
import { Loaded } from '../Loaded';
import { Section } from '../Section';

const DAYS = 30;

/** What the log can answer, before the caregiver asks. */
export function CoverageSection({ childId }: { childId: string }): ReactNode {
  const range = lastDays(DAYS, useToday());
  const query = useLogQuery(childId, ['coverage', range], ({ database }) =>
    loadCoverage(database, childId, range),
  );
  return (
    <Section
      icon="calendar"
      color={colors.sleep}
      title="What the log holds"
      aside={`Last ${DAYS} days`}
    >
      <Loaded query={query}>
        {(coverages) =>
          coverages.some((coverage) => coverage.recordedDays > 0) ? (
            <>
              {coverages.map((coverage) => (
                <CoverageStrip key={coverage.type} coverage={coverage} />
              ))}
              <Legend states={['present', 'notRecorded']} />
            </>
          ) : (
            <AppText>
              Nothing recorded on these days that can be counted yet. Log a meal, a finished sleep
              or a moment from Today.
            </AppText>
          )
        }
      </Loaded>
    </Section>
  );
}

function CoverageStrip({ coverage }: { coverage: Coverage }): ReactNode {
  const width = useSectionWidth();
  const { color } = TYPE_LOOKS[coverage.type];
  const states = coverage.days.map((isRecorded) => (isRecorded ? 'present' : 'notRecorded'));
  return (
    <View accessible style={styles.strip}>
      <View style={styles.words}>
        <AppText variant="small" color={color}>
          {TYPE_NAMES[coverage.type].many}
        </AppText>
        <AppText variant="quiet">{coverageWords(coverage)}</AppText>
      </View>
      <StateBar parts={evenParts(states, width)} width={width} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
