import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PAID_FEATURES } from '../constants/features';
import { colors } from '../constants/theme';
import type { Routes } from '../hooks/useNavigator';
import { useReminderTaps } from '../hooks/useReminderTaps';
import { useIsSubscribed } from '../hooks/useSubscription';
import { ChildFormScreen } from './ChildFormScreen';
import { EntryScreen } from './EntryScreen';
import { ExportScreen } from './ExportScreen';
import { EventReviewScreen } from './insights/EventReviewScreen';
import { HowToReadScreen } from './insights/HowToReadScreen';
import { RepeatedEventsScreen } from './insights/RepeatedEventsScreen';
import { MultiFactorScreen, TrendScreen } from './insights/TrendScreens';
import { LegalScreen } from './LegalScreen';
import { PaywallScreen } from './PaywallScreen';
import { PlanScreen } from './PlanScreen';
import { RoutinesScreen } from './RoutinesScreen';
import { Tabs } from './tabs/Tabs';
import { DayScreen } from './tabs/TimelineScreen';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.row,
    border: colors.row,
    text: colors.text,
  },
};

const ADDING_A_CHILD = { routes: [{ name: 'Tabs' }, { name: 'Child' }] };

export function Navigator({ opensOnAddChild }: { opensOnAddChild: boolean }): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useReminderTaps(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={opensOnAddChild ? ADDING_A_CHILD : undefined}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <PaidGate screen={route.name}>{children}</PaidGate>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Child" component={ChildFormScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="Routines" component={RoutinesScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Trend" component={TrendScreen} />
        <Stack.Screen name="EventReview" component={EventReviewScreen} />
        <Stack.Screen name="MultiFactor" component={MultiFactorScreen} />
        <Stack.Screen name="RepeatedEvents" component={RepeatedEventsScreen} />
        <Stack.Screen name="HowToRead" component={HowToReadScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** The one lock. The Paywall stands in a paid screen's place, so a purchase goes straight on to it. */
function PaidGate({
  screen,
  children,
}: {
  screen: keyof Routes;
  children: ReactElement;
}): ReactNode {
  const isSubscribed = useIsSubscribed();
  const isPaid = PAID_FEATURES.some((feature) => feature === screen);
  return isPaid && !isSubscribed ? <PaywallScreen /> : children;
}
