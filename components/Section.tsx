import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Look } from '../constants/looks';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export type Heading = Look & {
  title: string;
  /** A quiet remark at the right, or a control. */
  aside?: ReactNode;
  /** Makes the title a button that opens a list to choose from. */
  chooser?: { label: string; onPress: () => void };
};

export function Section({ children, ...heading }: Heading & { children?: ReactNode }): ReactNode {
  return (
    <Band color={heading.color} style={styles.section}>
      <SectionHeading {...heading} />
      <View style={styles.content}>{children}</View>
    </Band>
  );
}

/** A strip of a section: its ground and its colored edge. */
export function Band({
  color,
  style,
  children,
}: {
  color: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  return <View style={[styles.band, { borderLeftColor: color }, style]}>{children}</View>;
}

export function SectionHeading({ icon, color, title, aside, chooser }: Heading): ReactNode {
  const name = (
    <>
      <Icon icon={icon} color={color} size={18} />
      <AppText
        role={chooser ? undefined : 'heading'}
        color={color}
        numberOfLines={3}
        style={styles.shrinks}
      >
        {title}
      </AppText>
    </>
  );
  return (
    <View style={styles.heading}>
      {chooser ? (
        <Tappable
          aria-label={`${chooser.label}: ${title}`}
          onPress={chooser.onPress}
          style={styles.name}
        >
          {name}
          <Icon icon="chevron-down" color={color} size={16} />
        </Tappable>
      ) : (
        <View style={styles.name}>{name}</View>
      )}
      {typeof aside === 'string' ? (
        <AppText variant="quiet" style={styles.remark}>
          {aside}
        </AppText>
      ) : (
        aside
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.section,
    borderLeftWidth: sizes.edge,
    paddingHorizontal: sizes.padding,
  },
  section: { paddingBottom: sizes.padding },
  content: { gap: sizes.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: sizes.gap,
  },
  name: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
  },
  shrinks: { flexShrink: 1 },
  remark: { paddingVertical: 4 },
});
