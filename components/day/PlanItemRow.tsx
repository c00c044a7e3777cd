import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors, sizes } from '../../constants/theme';
import { useLocale, useToday } from '../../hooks/useAppState';
import { useNavigator } from '../../hooks/useNavigator';
import { useRoutineActions } from '../../hooks/useRoutineActions';
import type { Entry } from '../../lib/entries/entry';
import { formForItem } from '../../lib/entries/formRequest';
import type { PlanItem } from '../../lib/routines/planItem';
import { capitalized, dotted } from '../../lib/text/phrases';
import { formatClock } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { LinkButton } from '../Buttons';
import { EntryRow } from '../EntryRow';
import { Failure, SAVE_FAILED } from '../Failure';
import { Row, type RowProps } from '../Row';

/** Given the entry that confirmed the item, it shows the two as one row. */
export function PlanItemRow({ item, entry }: { item: PlanItem; entry?: Entry | null }): ReactNode {
  return item.state === 'pending' ? (
    <PendingItem item={item} />
  ) : (
    <AnsweredItem item={item} entry={entry} />
  );
}

function PendingItem({ item }: { item: PlanItem }): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  // Lifting a finger at the end of a swipe must not count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const skip = useMutation({
    mutationFn: useRoutineActions().skip,
    onError: () => swipeable.current?.close(),
  });
  return (
    <>
      <Swipeable
        ref={swipeable}
        renderLeftActions={renderSkip}
        renderRightActions={renderSkip}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={() => skip.mutate(item)}
      >
        <ItemRow
          item={item}
          ignoresPress={isSwiping}
          accessibilityActions={[{ name: 'skip', label: 'Skip' }]}
          onAccessibilityAction={() => skip.mutate(item)}
        />
      </Swipeable>
      {skip.isError && <Failure message={SAVE_FAILED} />}
    </>
  );
}

function renderSkip(): ReactNode {
  return (
    <View aria-hidden style={styles.skip}>
      <AppText color={colors.quiet}>Skip</AppText>
    </View>
  );
}

function AnsweredItem({ item, entry }: { item: PlanItem; entry?: Entry | null }): ReactNode {
  const undo = useMutation({ mutationFn: useRoutineActions().undo });
  const action = (
    <LinkButton label="Undo" spokenLabel={`Undo ${item.title}`} onPress={() => undo.mutate(item)} />
  );
  return (
    <>
      {entry ? (
        <EntryRow
          entry={entry}
          listDate={item.date}
          remark={dotted('Confirmed', item.title)}
          action={action}
        />
      ) : (
        <ItemRow item={item} action={action} />
      )}
      {undo.isError && <Failure message={SAVE_FAILED} />}
    </>
  );
}

type ItemRowProps = Partial<RowProps> & { item: PlanItem; ignoresPress?: boolean };

function ItemRow({ item, ignoresPress = false, ...row }: ItemRowProps): ReactNode {
  const navigator = useNavigator();
  const locale = useLocale();
  const isFuture = item.date > useToday();

  function open(): void {
    if (!ignoresPress) navigator.navigate('Entry', formForItem(item));
  }

  return (
    <Row
      look={TYPE_LOOKS[item.entryType]}
      title={item.title}
      detail={dotted(formatClock(item.timeOfDay, locale), isFuture && 'Can be logged on the day')}
      trailing={
        <AppText variant="quiet" color={item.state === 'confirmed' ? colors.primary : colors.quiet}>
          {capitalized(item.state)}
        </AppText>
      }
      onPress={isFuture ? undefined : open}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  skip: { justifyContent: 'center', paddingHorizontal: 2 * sizes.padding },
});
