import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Buttons';
import { ChoiceChips } from '../components/Chips';
import { Loading } from '../components/Loaded';
import { Column, Inset } from '../components/Screen';
import { Section } from '../components/Section';
import { colors } from '../constants/theme';
import type { Services } from '../hooks/useServices';
import { STORE_BEHAVIORS, type FakeBilling, type StoreBehavior } from './billing.fake';
import { loadBusyLog, loadSampleFamily } from './sample/sampleFamily';

type Props = { services: Services; billing: FakeBilling; onRelaunch: () => void };

export function DevMenu({ services, billing, onRelaunch }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const [status, setStatus] = useState<'closed' | 'open' | 'loading'>('closed');
  const [behavior, setBehavior] = useState<StoreBehavior>('succeed');

  async function load(work: Promise<unknown>): Promise<void> {
    setStatus('loading');
    await work.finally(() => setStatus('closed'));
    onRelaunch();
  }

  function chooseBehavior(choice: StoreBehavior): void {
    billing.setBehavior(choice);
    setBehavior(choice);
  }

  if (status === 'closed') {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={8}
        onPress={() => setStatus('open')}
        style={[styles.handle, { top }]}
      >
        <AppText variant="quiet" style={styles.handleText}>
          DEV
        </AppText>
      </Pressable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.menu, { paddingTop: top }]}>
      {status === 'loading' ? (
        <Loading />
      ) : (
        <Column>
          <Section
            icon="people"
            color={colors.primary}
            title="Made-up data"
            aside="Replaces the log"
          >
            <Button
              label="Load the sample family"
              onPress={() => load(loadSampleFamily(services))}
            />
            <Button
              tone="plain"
              label="Load 90 busy days"
              onPress={() => load(loadBusyLog(services, { days: 90 }))}
            />
            <Button
              tone="plain"
              label="Load 10 busy years"
              onPress={() => load(loadBusyLog(services, { days: 3650 }))}
            />
          </Section>
          <Section icon="pricetag" color={colors.insights} title="Fake store">
            <ChoiceChips
              label="The store will"
              choices={STORE_BEHAVIORS}
              labelOf={String}
              value={behavior}
              onChange={chooseBehavior}
            />
            <Button
              tone="plain"
              label="Approve the pending purchase"
              onPress={billing.approvePending}
            />
          </Section>
          <Inset>
            <Button tone="plain" label="Close the dev menu" onPress={() => setStatus('closed')} />
          </Inset>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 12,
    borderRadius: 6,
    backgroundColor: colors.section,
  },
  handleText: { fontSize: 9, lineHeight: 12 },
  menu: { backgroundColor: colors.background },
});
