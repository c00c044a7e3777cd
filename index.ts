import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createPhoneServices } from './app/phoneServices';
import { createStoreBilling } from './lib/subscription/storeBilling';
import { nativeStore } from './modules/store-billing';

const services = { ...createPhoneServices(), billing: createStoreBilling(nativeStore) };

registerRootComponent(() => createElement(App, { services }));
