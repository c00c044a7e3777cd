import type { ReactNode } from 'react';
import { Button } from '../components/Buttons';
import { ChildScreen } from '../components/ChildScreen';
import { Loaded } from '../components/Loaded';
import { Notice } from '../components/Notice';
import { NotificationsOff } from '../components/NotificationsOff';
import { Row } from '../components/Row';
import { Column, Inset } from '../components/Screen';
import { Section } from '../components/Section';
import { ROUTINES_LOOK, TYPE_LOOKS } from '../constants/looks';
import { useLocale } from '../hooks/useAppState';
import { useLogQuery } from '../hooks/useLog';
import { useNavigator } from '../hooks/useNavigator';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { formatWeekdays, type Plan } from '../lib/routines/plan';
import { listPlans } from '../lib/routines/plansDb';
import { dotted } from '../lib/text/phrases';
import { formatClock } from '../lib/time/timeWords';

export function RoutinesScreen(): ReactNode {
  return <ChildScreen title="Routines">{(child) => <Routines childId={child.id} />}</ChildScreen>;
}

function Routines({ childId }: { childId: string }): ReactNode {
  const navigator = useNavigator();
  const reminderPermission = useReminderPermission();
  const query = useLogQuery(childId, ['plans'], ({ database }) => listPlans(database, childId));
  const addButton = (
    <Button label="Add a routine" onPress={() => navigator.navigate('Plan', { childId })} />
  );

  return (
    <Loaded query={query}>
      {(plans) =>
        plans.length === 0 ? (
          <Notice
            icon={ROUTINES_LOOK.icon}
            title="No routines yet"
            text="Plan something that repeats, like an evening supplement, and confirm it in two taps."
          >
            {addButton}
          </Notice>
        ) : (
          <>
            <Column>
              <Section {...ROUTINES_LOOK} title="Planned each week">
                {plans.map((plan) => (
                  <PlanRow key={plan.id} plan={plan} />
                ))}
                {plans.some((plan) => plan.active && plan.reminderOn) && (
                  <NotificationsOff {...reminderPermission} />
                )}
              </Section>
            </Column>
            <Inset>{addButton}</Inset>
          </>
        )
      }
    </Loaded>
  );
}

function PlanRow({ plan }: { plan: Plan }): ReactNode {
  const navigator = useNavigator();
  const time = formatClock(plan.timeOfDay, useLocale());
  const status = plan.active ? plan.reminderOn && 'Reminder on' : 'Paused';
  return (
    <Row
      look={TYPE_LOOKS[plan.entryType]}
      title={plan.title}
      detail={dotted(time, formatWeekdays(plan.weekdays), status)}
      onPress={() => navigator.navigate('Plan', { childId: plan.childId, plan })}
    />
  );
}
