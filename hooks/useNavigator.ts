import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LEGAL_PAGES } from '../constants/notices';
import type { Child } from '../lib/children/child';
import type { FormRequest } from '../lib/entries/formRequest';
import type { WindowHours } from '../lib/insights/windows';
import type { Plan } from '../lib/routines/plan';
import type { LocalDate } from '../lib/time/dates';

export type TabRoutes = {
  Today: undefined;
  Timeline: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Child: { child: Child } | undefined;
  Entry: FormRequest;
  Day: { date: LocalDate };
  Routines: undefined;
  Plan: { childId: string; plan?: Plan };
  Trend: undefined;
  MultiFactor: undefined;
  EventReview: { eventId: string; hours?: WindowHours } | undefined;
  RepeatedEvents: undefined;
  HowToRead: undefined;
  Export: undefined;
  Paywall: undefined;
  Legal: { page: keyof typeof LEGAL_PAGES };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useNavigator(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
