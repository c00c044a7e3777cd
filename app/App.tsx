import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Loading } from '../components/Loaded';
import { colors, TITLE_FONT } from '../constants/theme';
import { AppStoreContext, createAppStore } from '../hooks/useAppState';
import { createQueryClient } from '../hooks/useLog';
import { ServicesContext, useServices, type Services } from '../hooks/useServices';
import { launch } from '../lib/storage/launch';
import { FailedStartScreen } from './FailedStartScreen';
import { Root } from './Root';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <Startup />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup(): ReactNode {
  const services = useServices();
  const [hasFonts, fontError] = useFonts({ [TITLE_FONT]: Nunito_700Bold, ...Ionicons.font });
  const {
    data: store,
    error,
    refetch,
  } = useQuery({
    queryKey: ['launch'],
    queryFn: async () => createAppStore(await launch(services), services),
  });

  if (error) return <FailedStartScreen error={error} onRetry={refetch} />;
  if (!store || !(hasFonts || fontError)) return <Loading />;
  return (
    <AppStoreContext value={store}>
      <Root />
    </AppStoreContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.background } });
