import { useEffect, type ReactNode } from 'react';
import { AppText } from '../components/AppText';
import { Row } from '../components/Row';
import { Column, Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { LegalRows } from '../components/subscription/LegalRows';
import { Plans } from '../components/subscription/Plans';
import { Subscribed } from '../components/subscription/Subscribed';
import { FEATURES, PAID_FEATURES } from '../constants/features';
import { PLUS_LOOK } from '../constants/looks';
import { RENEWAL } from '../constants/notices';
import { colors } from '../constants/theme';
import { useCheckEntitlement, useIsSubscribed } from '../hooks/useSubscription';

export function PaywallScreen(): ReactNode {
  const isSubscribed = useIsSubscribed();
  const checkEntitlement = useCheckEntitlement();
  useEffect(() => {
    void checkEntitlement();
  }, [checkEntitlement]);

  return (
    <Screen title="Daylark Plus">
      <Column>
        <Section {...PLUS_LOOK} title="What Plus adds">
          {PAID_FEATURES.map((feature) => FEATURES[feature]).map(({ title, summary, icon }) => (
            <Row
              key={title}
              look={{ icon, color: colors.insights }}
              title={title}
              detail={summary}
            />
          ))}
        </Section>
        <Section
          icon="pricetag"
          color={colors.primary}
          title={isSubscribed ? 'Your plan' : 'Choose a plan'}
        >
          {isSubscribed ? <Subscribed /> : <Plans />}
          <AppText variant="quiet">{RENEWAL}</AppText>
        </Section>
        <Section icon="gift" color={colors.meal} title="Always free">
          <AppText>
            Logging, children, routines, reminders, the Timeline, Trend and Event review. If Plus
            ends, everything you logged stays.
          </AppText>
          <LegalRows />
        </Section>
      </Column>
    </Screen>
  );
}
