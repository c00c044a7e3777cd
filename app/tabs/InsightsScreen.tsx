import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ChildScreen } from '../../components/ChildScreen';
import { CoverageSection } from '../../components/insights/CoverageSection';
import { PatternsNote } from '../../components/insights/PatternsNote';
import { Row } from '../../components/Row';
import { Column } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FEATURES, PAID_FEATURES, type Feature } from '../../constants/features';
import { colors } from '../../constants/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { useIsSubscribed } from '../../hooks/useSubscription';

export function InsightsScreen(): ReactNode {
  return (
    <ChildScreen title="Insights">
      {(child) => (
        <Column>
          <Section icon="stats-chart" color={colors.insights} title="Look for patterns">
            <FeatureRow feature="Trend" />
            <FeatureRow feature="EventReview" />
            <FeatureRow feature="MultiFactor" />
            <FeatureRow feature="RepeatedEvents" />
          </Section>
          <CoverageSection childId={child.id} />
          <Section icon="people" color={colors.primary} title="Before a visit">
            <FeatureRow feature="Export" />
          </Section>
          <PatternsNote />
        </Column>
      )}
    </ChildScreen>
  );
}

function FeatureRow({ feature }: { feature: Feature }): ReactNode {
  const navigator = useNavigator();
  const isLocked = !useIsSubscribed() && PAID_FEATURES.includes(feature);
  const { title, summary, icon } = FEATURES[feature];
  return (
    <Row
      look={{ icon, color: colors.insights }}
      title={title}
      detail={summary}
      trailing={isLocked && <AppText variant="quiet">Plus</AppText>}
      endIcon={isLocked ? 'lock-closed' : undefined}
      aria-label={isLocked ? `${title}, locked. ${summary}` : undefined}
      onPress={() => navigator.navigate(feature)}
    />
  );
}
