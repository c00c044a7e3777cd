import { useState, type ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { ChoiceChips } from '../../components/Chips';
import { EventPicker } from '../../components/insights/EventPicker';
import { ReviewList } from '../../components/insights/ReviewList';
import { Loaded } from '../../components/Loaded';
import { Inset } from '../../components/Screen';
import { FEATURES } from '../../constants/features';
import { useLogQuery } from '../../hooks/useLog';
import { useNavigator, type ScreenProps } from '../../hooks/useNavigator';
import { loadEventReview } from '../../lib/insights/insightsDb';
import { WINDOW_HOURS, type WindowHours } from '../../lib/insights/windows';

export function EventReviewScreen({ route }: ScreenProps<'EventReview'>): ReactNode {
  return (
    <ChildScreen title={FEATURES.EventReview.title}>
      {(child) =>
        route.params ? (
          <Review childId={child.id} {...route.params} />
        ) : (
          <EventPicker childId={child.id} />
        )
      }
    </ChildScreen>
  );
}

type ReviewProps = { childId: string; eventId: string; hours?: WindowHours };

function Review({ childId, eventId, hours: firstHours = 24 }: ReviewProps): ReactNode {
  const navigator = useNavigator();
  const [hours, setHours] = useState(firstHours);
  const query = useLogQuery(childId, ['review', eventId, hours], ({ database }) =>
    loadEventReview(database, childId, eventId, hours),
  );

  // The entry has been deleted, or the caregiver has switched to another child.
  if (query.data === null) return <EventPicker childId={childId} />;
  return (
    <>
      <Inset>
        <ChoiceChips
          label="Window"
          choices={WINDOW_HOURS}
          labelOf={(choice) => `${choice} hours`}
          value={hours}
          onChange={setHours}
        />
      </Inset>
      <Loaded query={query}>
        {(review) =>
          review && (
            <ReviewList review={review} onChooseAnother={() => navigator.push('EventReview')} />
          )
        }
      </Loaded>
    </>
  );
}
