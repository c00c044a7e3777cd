import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './Buttons';

type Props = {
  title: string;
  onClose: () => void;
  /** Fills the screen, for a long list. */
  tall?: boolean;
  children: ReactNode;
};

/** The app's one dialog. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // A tapped reminder can open a form over this screen, and the sheet must not cover that.
  if (!useIsFocused()) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: tall ? 0 : 1, minHeight: insets.top + 24 }}
        />
        <View style={[styles.sheet, tall && styles.fills, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="figure" style={styles.fills}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.section,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  fills: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: sizes.gap,
    paddingLeft: sizes.padding,
  },
  body: { gap: sizes.gap, paddingHorizontal: sizes.padding, paddingBottom: sizes.padding },
});
