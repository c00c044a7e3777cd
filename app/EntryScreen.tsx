import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityForm } from '../components/forms/ActivityForm';
import { BehaviorForm } from '../components/forms/BehaviorForm';
import { BowelForm } from '../components/forms/BowelForm';
import { MealForm } from '../components/forms/MealForm';
import { SleepForm } from '../components/forms/SleepForm';
import { SupplementForm } from '../components/forms/SupplementForm';
import { NotLoaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { useLocale } from '../hooks/useAppState';
import type { ScreenProps } from '../hooks/useNavigator';
import { useServices } from '../hooks/useServices';
import { TYPE_NAMES } from '../lib/entries/entryWords';
import { openEntryForm } from '../lib/entries/openEntryForm';

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
  const request = route.params;
  const services = useServices();
  const locale = useLocale();
  // Not a log query: it is read once, so that no other write can reset what is being typed.
  const query = useQuery({
    queryKey: ['form', route.key, request],
    queryFn: () => openEntryForm(services, request),
  });

  if (!query.data) {
    return (
      <Screen title={TYPE_NAMES[request.type].one}>
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const { start, ...opened } = query.data;
  const props = { ...opened, request, context: { now: services.now, locale } };
  switch (start.type) {
    case 'meal':
      return <MealForm {...props} start={start} />;
    case 'supplement':
      return <SupplementForm {...props} start={start} />;
    case 'sleep':
      return <SleepForm {...props} start={start} />;
    case 'behavior':
      return <BehaviorForm {...props} start={start} />;
    case 'activity':
      return <ActivityForm {...props} start={start} />;
    case 'bowel':
      return <BowelForm {...props} start={start} />;
  }
}
