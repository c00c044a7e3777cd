import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Buttons';
import { Column, Inset } from '../components/Screen';
import { Section } from '../components/Section';
import { DISCLAIMER, STAYS_ON_PHONE } from '../constants/notices';
import { colors, sizes } from '../constants/theme';

export function WelcomeScreen({ onStart }: { onStart: () => void }): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <Column>
        <View style={styles.greeting}>
          <Image aria-hidden source={require('../assets/mark.png')} style={styles.mark} />
          <AppText role="heading" variant="title">
            Welcome to Daylark
          </AppText>
          <AppText color={colors.quiet} style={styles.centered}>
            A quiet log of your child’s days, good moments included.
          </AppText>
        </View>
        <Section icon="medkit" color={colors.behavior} title="Not medical advice">
          <AppText>{DISCLAIMER}</AppText>
        </Section>
        <Section icon="lock-closed" color={colors.primary} title="Private">
          <AppText>{STAYS_ON_PHONE}</AppText>
        </Section>
        <Section icon="moon" color={colors.sleep} title="Gaps are fine">
          <AppText>
            Log what you can. Whatever you skip shows as “not recorded”, never as a zero.
          </AppText>
        </Section>
      </Column>
      <Inset>
        <Button label="Get started" onPress={onStart} />
      </Inset>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: sizes.gap, paddingBottom: 4 },
  greeting: { alignItems: 'center', gap: 4, padding: 24 },
  mark: { width: 112, height: 112 },
  centered: { textAlign: 'center' },
});
