import type { ReactNode } from 'react';
import { TYPE_LOOKS } from '../constants/looks';
import { sizes } from '../constants/theme';
import { useLocale, useToday } from '../hooks/useAppState';
import { useNavigator } from '../hooks/useNavigator';
import { useServices } from '../hooks/useServices';
import { photoFileOf, type Entry } from '../lib/entries/entry';
import { entryDetail, entryTitle } from '../lib/entries/entryWords';
import { formForEntry } from '../lib/entries/formRequest';
import { dotted } from '../lib/text/phrases';
import type { LocalDate } from '../lib/time/dates';
import { formatDayAndTime, formatTime } from '../lib/time/timeWords';
import { Photo } from './Photo';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'remark' | 'action' | 'onPress'> & {
  entry: Entry;
  /** The date the list is about. An entry of any other date names its own. */
  listDate?: LocalDate;
};

/** Opens the entry for editing, unless it is given something else to do. */
export function EntryRow({ entry, listDate, ...row }: Props): ReactNode {
  const { photos } = useServices();
  const navigator = useNavigator();
  const locale = useLocale();
  const today = useToday();
  const photoFile = photoFileOf(entry);
  const when =
    entry.date === listDate
      ? formatTime(entry.occurredAt, locale)
      : formatDayAndTime(entry.occurredAt, today, locale);
  return (
    <Row
      look={TYPE_LOOKS[entry.type]}
      title={entryTitle(entry)}
      detail={dotted(when, entryDetail(entry, locale))}
      remark={entry.note ?? undefined}
      trailing={
        photoFile && (
          <Photo
            uri={photos.uriOf(entry.childId, photoFile)}
            width={sizes.touch}
            height={sizes.touch}
          />
        )
      }
      onPress={() => navigator.navigate('Entry', formForEntry(entry))}
      {...row}
    />
  );
}
