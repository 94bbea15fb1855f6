/** The entry point of release builds. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFirebaseServices } from '@/api/firebase/services';
import { readFirebaseSettings } from '@/api/firebase/settings';
import { App } from '@/App';
import { createPhoneServices } from '@/device/phoneServices';

const services = createPhoneServices((createPersistence) =>
  createFirebaseServices({ settings: readFirebaseSettings(), createPersistence }),
);

registerRootComponent(() => createElement(App, { services }));
