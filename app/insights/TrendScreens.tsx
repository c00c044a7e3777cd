import type { ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { TrendView } from '../../components/insights/TrendView';
import { FEATURES } from '../../constants/features';
import { MAX_FACTORS } from '../../lib/insights/trend';

export function TrendScreen(): ReactNode {
  return (
    <ChildScreen title={FEATURES.Trend.title}>
      {(child) => <TrendView childId={child.id} maxFactors={1} />}
    </ChildScreen>
  );
}

export function MultiFactorScreen(): ReactNode {
  return (
    <ChildScreen title={FEATURES.MultiFactor.title}>
      {(child) => <TrendView childId={child.id} maxFactors={MAX_FACTORS} />}
    </ChildScreen>
  );
}
