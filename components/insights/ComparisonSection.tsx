import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useLocale } from '../../hooks/useAppState';
import type { Measure } from '../../lib/insights/measures';
import type { FactorResult } from '../../lib/insights/trend';
import { comparisonWords, type SideWords } from '../../lib/insights/words/comparisonWords';
import { AppText } from '../AppText';
import { Card } from '../Row';
import { Section } from '../Section';

export function ComparisonSection({
  factor,
  outcome,
}: {
  factor: FactorResult;
  outcome: Measure;
}): ReactNode {
  const { title, basis, result, leftOut } = comparisonWords(
    factor.series.measure,
    outcome,
    factor.comparison,
    useLocale(),
  );
  return (
    <Section icon="git-compare" color={colors.insights} title={title}>
      <AppText variant="quiet">{basis}</AppText>
      {'sides' in result ? (
        <View style={styles.sides}>
          {result.sides.map((side) => (
            <Side key={side.title} {...side} />
          ))}
        </View>
      ) : (
        <AppText>{result.nothingToCompare}</AppText>
      )}
      <AppText variant="quiet">{leftOut}</AppText>
    </Section>
  );
}

function Side({ title, mean, base, hasFewDays }: SideWords): ReactNode {
  return (
    <Card accessible style={styles.side}>
      <AppText>{title}</AppText>
      <AppText variant="figure">{mean?.figure ?? 'No average'}</AppText>
      <AppText variant="quiet">{mean ? `${mean.unit}. ${base}` : base}</AppText>
      {hasFewDays && <AppText variant="small">Few days</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: sizes.gap },
  side: { flex: 1, gap: 2 },
});
