import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors, sizes } from '../../constants/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { ENTRY_TYPES, type EntryType } from '../../lib/entries/entry';
import { TYPE_NAMES } from '../../lib/entries/entryWords';
import { withoutBlanks } from '../../lib/text/phrases';
import type { LocalDate } from '../../lib/time/dates';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Tappable } from '../Tappable';

/** Wide enough for "Supplement". It grows with the phone's text, and the tiles wrap. */
const MIN_TILE_WIDTH = 92;

type Props = { childId: string; date: LocalDate; captionOf?: (type: EntryType) => string };

export function EntryTiles({ childId, date, captionOf }: Props): ReactNode {
  const navigator = useNavigator();
  const { fontScale } = useWindowDimensions();
  return (
    <Section icon="add-circle" color={colors.primary} title="Add an entry">
      <View style={styles.grid}>
        {ENTRY_TYPES.map((type) => {
          const caption = captionOf?.(type);
          return (
            <Tappable
              key={type}
              aria-label={withoutBlanks([`Add ${type}`, caption]).join(', ')}
              onPress={() =>
                navigator.navigate('Entry', { childId, type, purpose: { kind: 'add', date } })
              }
              style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
            >
              <Icon {...TYPE_LOOKS[type]} size={26} />
              <AppText>{TYPE_NAMES[type].one}</AppText>
              {caption && <AppText variant="quiet">{caption}</AppText>}
            </Tappable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: sizes.radius,
    backgroundColor: colors.row,
  },
});
