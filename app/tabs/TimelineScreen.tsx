import type { ReactNode } from 'react';
import { Timeline } from '../../components/day/Timeline';
import type { ScreenProps } from '../../hooks/useNavigator';

export function TimelineScreen(): ReactNode {
  return <Timeline />;
}

/** The Timeline opened over a chart, so that Back returns to the chart with its gap filled. */
export function DayScreen({ route }: ScreenProps<'Day'>): ReactNode {
  return <Timeline startDate={route.params.date} />;
}
