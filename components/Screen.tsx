import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../constants/theme';
import { useNavigator } from '../hooks/useNavigator';
import { AppText } from './AppText';
import { IconButton } from './Buttons';

type Props = {
  title: string;
  /** At the right of the title: the child switcher, or the child a form saves to. */
  aside?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, aside, children }: Props): ReactNode {
  const navigator = useNavigator();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      <View style={[styles.header, !isTab && styles.headerWithBack]}>
        {!isTab && <IconButton icon="chevron-back" label="Back" onPress={navigator.goBack} />}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        {aside}
      </View>
      {children}
    </View>
  );
}

/** A scrolling column of sections. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

/** Content that sits between sections, on the screen's own ground. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: sizes.padding,
    paddingVertical: sizes.gap,
  },
  headerWithBack: { paddingLeft: 4 },
  title: { flex: 1, marginRight: sizes.gap },
  column: { gap: sizes.gap, paddingBottom: sizes.gap },
  inset: { gap: sizes.gap, paddingHorizontal: sizes.padding, paddingBottom: sizes.gap },
});
