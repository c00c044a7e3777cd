import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { TYPE_LOOKS } from '../../constants/looks';
import { useToday } from '../../hooks/useAppState';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useNavigator } from '../../hooks/useNavigator';
import { useServices } from '../../hooks/useServices';
import type { Entry } from '../../lib/entries/entry';
import { formForEntry } from '../../lib/entries/formRequest';
import { endSleep } from '../../lib/entries/wokeUp';
import { Button } from '../Buttons';
import { EntryRow } from '../EntryRow';
import { Failure, SAVE_FAILED } from '../Failure';
import { Section } from '../Section';

export function SleepInProgress({ sleep }: { sleep: Entry<'sleep'> }): ReactNode {
  const { now } = useServices();
  const navigator = useNavigator();
  const today = useToday();
  const save = useMutation({ mutationFn: useEntryActions().save });

  function wokeUp(): void {
    const ended = endSleep(sleep, now());
    if (ended) save.mutate({ id: sleep.id, childId: sleep.childId, content: ended });
    else navigator.navigate('Entry', formForEntry(sleep, 'wokeUp'));
  }

  return (
    <Section {...TYPE_LOOKS.sleep} title="Sleeping">
      <EntryRow entry={sleep} listDate={today} />
      {save.isError && <Failure message={SAVE_FAILED} />}
      <Button label="Woke up" busy={save.isPending} onPress={wokeUp} />
    </Section>
  );
}
