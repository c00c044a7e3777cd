import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { colors } from '../../constants/theme';
import { useLocale, useToday } from '../../hooks/useAppState';
import type { SharedDraft } from '../../lib/entries/drafts/draft';
import type { PlanItem } from '../../lib/routines/planItem';
import { dotted } from '../../lib/text/phrases';
import { resolveDraft } from '../../lib/time/timeDraft';
import { formatDayAndTime } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { Inset } from '../Screen';

/** Says at the top what Save will do, since a quick entry is saved without scrolling to its time. */
export function FormCaption({
  showsTime,
  item,
}: {
  showsTime: boolean;
  item?: PlanItem;
}): ReactNode {
  const time = resolveDraft(useWatch<SharedDraft, 'time'>({ name: 'time' }));
  const today = useToday();
  const locale = useLocale();
  const caption = dotted(
    showsTime && time && formatDayAndTime(time, today, locale),
    item && `Confirms “${item.title}”`,
  );
  if (!caption) return null;
  return (
    <Inset>
      <AppText color={colors.quiet} numberOfLines={2}>
        {caption}
      </AppText>
    </Inset>
  );
}
