import type { ReactNode } from 'react';
import { useLocale, useToday } from '../../hooks/useAppState';
import { useNavigator } from '../../hooks/useNavigator';
import type { Entry } from '../../lib/entries/entry';
import { entryDetail, entryTitle } from '../../lib/entries/entryWords';
import { formForEntry } from '../../lib/entries/formRequest';
import { dotted } from '../../lib/text/phrases';
import { formatDayAndTime } from '../../lib/time/timeWords';
import { Button } from '../Buttons';
import { Failure } from '../Failure';

export function SleepOverlap({ other }: { other: Entry<'sleep'> }): ReactNode {
  const navigator = useNavigator();
  const locale = useLocale();
  const bedtime = formatDayAndTime(other.occurredAt, useToday(), locale);
  return (
    <>
      <Failure
        message={`This overlaps another sleep: ${dotted(entryTitle(other), bedtime, entryDetail(other, locale))}.`}
      />
      <Button
        tone="plain"
        label="Open that sleep"
        onPress={() => navigator.push('Entry', formForEntry(other))}
      />
    </>
  );
}
