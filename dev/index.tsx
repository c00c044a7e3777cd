import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../app/App';
import { createPhoneServices } from '../app/phoneServices';
import { createFakeBilling } from './billing.fake';
import { createBrowserStandIns } from './browser/standIns';
import { DevMenu } from './DevMenu';

const phone = createPhoneServices();
const billing = createFakeBilling(phone.now);
const services = {
  ...phone,
  billing,
  ...(Platform.OS === 'web' && createBrowserStandIns(phone.system)),
};

function DevApp(): ReactNode {
  const [launches, setLaunches] = useState(0);
  return (
    <SafeAreaProvider>
      <App key={launches} services={services} />
      <DevMenu services={services} billing={billing} onRelaunch={() => setLaunches(launches + 1)} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
