import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { Band, SectionHeading, type Heading } from './Section';

export type ListSection<Item> = { key: string; heading: Heading; data: Item[]; footer?: ReactNode };

type Props<Item> = {
  sections: ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
};

/** Looks like a column of sections, but builds only the rows that are near the screen. */
export function SectionedList<Item>({
  sections,
  keyOf,
  renderItem,
  header,
  footer,
  onEndReached,
}: Props<Item>): ReactNode {
  return (
    <SectionList
      sections={sections}
      keyExtractor={keyOf}
      initialNumToRender={24}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      renderSectionHeader={({ section }) => (
        <Band color={section.heading.color}>
          <SectionHeading {...section.heading} />
        </Band>
      )}
      renderItem={({ item, section }) => (
        <Band color={section.heading.color} style={styles.item}>
          {renderItem(item)}
        </Band>
      )}
      renderSectionFooter={({ section }) => (
        <Band color={section.heading.color} style={styles.sectionEnd}>
          {section.footer}
        </Band>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: sizes.gap },
  item: { paddingBottom: sizes.gap },
  sectionEnd: { paddingBottom: sizes.gap, marginBottom: sizes.gap },
});
