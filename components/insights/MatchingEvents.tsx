import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../hooks/useNavigator';
import type { Entry } from '../../lib/entries/entry';
import type { RepeatedEvents, RepeatedQuestion } from '../../lib/insights/repeatedEvents';
import { repeatedNotes } from '../../lib/insights/words/reviewWords';
import { counted } from '../../lib/text/phrases';
import { AppText } from '../AppText';
import { LinkButton } from '../Buttons';
import { Legend } from '../charts/Legend';
import { Sheet } from '../Sheet';
import { EventList } from './EventList';

/** How many events the counts rest on, and the list by which they can be checked. */
export function MatchingEvents({
  result,
  question,
}: {
  result: RepeatedEvents;
  question: RepeatedQuestion;
}): ReactNode {
  const navigator = useNavigator();
  const [isListing, setIsListing] = useState(false);
  const title = counted(result.events.length, 'event');
  const notes = repeatedNotes(result, question.hours).map((note) => (
    <AppText key={note} variant="quiet">
      {note}
    </AppText>
  ));

  function review(event: Entry): void {
    setIsListing(false);
    navigator.navigate('EventReview', { eventId: event.id, hours: question.hours });
  }

  if (result.events.length === 0) {
    return (
      <>
        <AppText variant="figure">No matching events recorded</AppText>
        {notes}
        <AppText>
          No entry on these days fits this filter. Log one from Today, or try another filter or a
          longer range.
        </AppText>
      </>
    );
  }
  return (
    <>
      <View style={styles.line}>
        <AppText variant="title">{title}</AppText>
        <LinkButton label="List the events" onPress={() => setIsListing(true)} />
      </View>
      {notes}
      <Legend />
      {isListing && (
        <Sheet tall title={title} onClose={() => setIsListing(false)}>
          <EventList entries={[...result.events].reverse()} onPick={review} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
