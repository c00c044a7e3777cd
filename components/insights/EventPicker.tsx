import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/useAppState';
import { logKey } from '../../hooks/useLog';
import { useNavigator } from '../../hooks/useNavigator';
import { useServices } from '../../hooks/useServices';
import { cursorAfter, listEntriesBefore } from '../../lib/entries/entriesDb';
import { AppText } from '../AppText';
import { DatePicker } from '../fields/Pickers';
import { Loaded } from '../Loaded';
import { Notice } from '../Notice';
import { Inset } from '../Screen';
import { EventList } from './EventList';

const PAGE_SIZE = 50;

export function EventPicker({ childId }: { childId: string }): ReactNode {
  const { database } = useServices();
  const navigator = useNavigator();
  const [lastDate, setLastDate] = useState(useToday());
  const query = useInfiniteQuery({
    queryKey: logKey(childId, ['pages', lastDate]),
    queryFn: ({ pageParam }) =>
      listEntriesBefore(database, childId, { lastDate, cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: cursorAfter(lastDate),
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : undefined),
    select: ({ pages }) => pages.flat(),
  });

  return (
    <>
      <Inset>
        <AppText variant="quiet">
          Choose an entry to see what was logged before it. The list runs back from:
        </AppText>
        <DatePicker label="List runs back from" value={lastDate} onChange={setLastDate} />
      </Inset>
      <Loaded query={query}>
        {(entries) =>
          entries.length > 0 ? (
            <EventList
              entries={entries}
              onPick={(entry) => navigator.push('EventReview', { eventId: entry.id })}
              onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            />
          ) : (
            <Notice
              icon="search"
              title="Nothing recorded"
              text="There are no entries up to this day. Log one from Today, and you can review it here."
            />
          )
        }
      </Loaded>
    </>
  );
}
