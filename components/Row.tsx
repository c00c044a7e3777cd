import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';
import type { IconName, Look } from '../constants/looks';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export type RowProps = AccessibilityProps & {
  title: string;
  detail?: string;
  /** A third line, such as how long before an event. */
  remark?: string;
  look?: Look;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Takes the place of the arrow on a row that can be pressed. */
  endIcon?: IconName | null;
  /** A second control, beside the row's own. */
  action?: ReactNode;
  onPress?: () => void;
};

export function Row({
  title,
  detail,
  remark,
  look,
  leading,
  trailing,
  endIcon = 'chevron-forward',
  action,
  onPress,
  ...accessibility
}: RowProps): ReactNode {
  const content = (
    <>
      {look ? <Icon {...look} /> : leading}
      <View style={styles.text}>
        <AppText numberOfLines={2}>{title}</AppText>
        {detail ? (
          <AppText variant="quiet" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        {remark ? (
          <AppText variant="small" numberOfLines={2}>
            {remark}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {onPress && endIcon && !action && <Icon icon={endIcon} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable {...accessibility} onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View accessible {...accessibility} style={styles.main}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export const CARD_PADDING = 12;

/** A row's ground, for content of any shape. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.row,
    borderRadius: sizes.radius,
  },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  action: { paddingRight: 4 },
  card: {
    gap: sizes.gap,
    padding: CARD_PADDING,
    backgroundColor: colors.row,
    borderRadius: sizes.radius,
  },
});
