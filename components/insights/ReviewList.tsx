import type { ReactNode } from 'react';
import { TYPE_LOOKS } from '../../constants/looks';
import { useLocale, useToday } from '../../hooks/useAppState';
import { entryDetail, entryTitle, TYPE_NAMES } from '../../lib/entries/entryWords';
import type { EventReview } from '../../lib/insights/eventReview';
import {
  laneWords,
  NIGHT_WAKINGS_WORDS,
  timeBeforeWords,
} from '../../lib/insights/words/reviewWords';
import { dotted } from '../../lib/text/phrases';
import { formatDayAndTime } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { LanesChart } from '../charts/LanesChart';
import { EntryRow } from '../EntryRow';
import { Section } from '../Section';
import { SectionedList } from '../SectionedList';
import { PatternsNote } from './PatternsNote';

export function ReviewList({
  review,
  onChooseAnother,
}: {
  review: EventReview;
  onChooseAnother: () => void;
}): ReactNode {
  const { event, window, lanes, nightWakings, startsBeforeLogging } = review;
  const locale = useLocale();
  const when = formatDayAndTime(event.occurredAt, useToday(), locale);
  return (
    <SectionedList
      header={
        <Section
          {...TYPE_LOOKS[event.type]}
          title={entryTitle(event)}
          chooser={{ label: 'Event', onPress: onChooseAnother }}
        >
          <AppText variant="quiet" numberOfLines={3}>
            {dotted(when, entryDetail(event, locale))}
          </AppText>
          <LanesChart review={review} />
          {startsBeforeLogging && <AppText variant="small">Starts before logging began</AppText>}
        </Section>
      }
      sections={lanes.map((lane) => ({
        key: lane.type,
        heading: {
          ...TYPE_LOOKS[lane.type],
          title: TYPE_NAMES[lane.type].many,
          aside: laneWords(lane),
        },
        data: lane.items,
        footer: lane.type === 'sleep' && lane.items.length > 0 && (
          <AppText variant="quiet">{NIGHT_WAKINGS_WORDS[nightWakings]}</AppText>
        ),
      }))}
      keyOf={(item) => item.entry.id}
      renderItem={(item) => (
        <EntryRow entry={item.entry} listDate={event.date} remark={timeBeforeWords(item, window)} />
      )}
      footer={<PatternsNote />}
    />
  );
}
