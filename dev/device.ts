/** The entry point of debug builds: the real device, the Firebase emulators and the fake store. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { type TurboModule, TurboModuleRegistry } from 'react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/device/phoneServices';

import { createEmulatorServices } from './firebase/clientServices';

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** The emulators run on the machine that serves the bundle. */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

const services = createPhoneServices((createPersistence) =>
  createEmulatorServices({
    host: getMetroHost(),
    createPersistence,
    getBillingOutcome: () => 'succeed',
  }),
);

registerRootComponent(() => createElement(App, { services }));
