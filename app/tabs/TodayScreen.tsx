import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/Buttons';
import { ChildScreen } from '../../components/ChildScreen';
import { EntryTiles } from '../../components/day/EntryTiles';
import { PlanItemRow } from '../../components/day/PlanItemRow';
import { SleepInProgress } from '../../components/day/SleepInProgress';
import { EntryRow } from '../../components/EntryRow';
import { Loaded } from '../../components/Loaded';
import { Column, Inset } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ROUTINES_LOOK } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useAppState';
import { useLogQuery } from '../../hooks/useLog';
import { useNavigator } from '../../hooks/useNavigator';
import { loggedSoFar } from '../../lib/day/day';
import { loadToday } from '../../lib/day/dayDb';
import type { PlanItem } from '../../lib/routines/planItem';
import { formatDate } from '../../lib/time/timeWords';

export function TodayScreen(): ReactNode {
  return <ChildScreen title="Today">{(child) => <Today childId={child.id} />}</ChildScreen>;
}

function Today({ childId }: { childId: string }): ReactNode {
  const today = useToday();
  const query = useLogQuery(childId, ['today', today], (services) =>
    loadToday(services, childId, today),
  );
  return (
    <>
      <Inset>
        <AppText color={colors.quiet}>{formatDate(today, 'long')}</AppText>
      </Inset>
      <Loaded query={query}>
        {(day) => (
          <Column>
            {day.sleepInProgress && <SleepInProgress sleep={day.sleepInProgress} />}
            <Planned items={day.items} />
            {day.lastSaved && day.lastSaved.id !== day.sleepInProgress?.id && (
              <Section icon="time" color={colors.sleep} title="Latest">
                <EntryRow entry={day.lastSaved} listDate={today} />
              </Section>
            )}
            <EntryTiles
              childId={childId}
              date={today}
              captionOf={(type) => loggedSoFar(day, type)}
            />
          </Column>
        )}
      </Loaded>
    </>
  );
}

function Planned({ items }: { items: PlanItem[] }): ReactNode {
  const navigator = useNavigator();
  return (
    <Section
      {...ROUTINES_LOOK}
      title="Planned"
      aside={<LinkButton label="Routines" onPress={() => navigator.navigate('Routines')} />}
    >
      {items.map((item) => (
        <PlanItemRow key={item.id} item={item} />
      ))}
      {items.length === 0 && <AppText variant="quiet">Nothing is planned for today.</AppText>}
      {items.some((item) => item.state === 'pending') && (
        <AppText variant="quiet">Tap to log it, or swipe to skip.</AppText>
      )}
    </Section>
  );
}
