import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { AppRoot } from '@/app-root';
import { createHttpAuthClient } from '@/lib/api/auth-client';
import { navigationRef } from '@/navigation/navigation-ref';
import { useSettingsStore } from '@/store/settings';

import { createBrowserServices, openLink } from './browser-services';
import { createConsoleClock } from './console-clock';
import { pageOptions } from './page-options';

const { clock, synchronize } = createConsoleClock(pageOptions.consoleUrl);
const loadingServices = synchronize().then(() => createBrowserServices(clock));

// For end-to-end tests, screenshots and the browser's console.
Object.assign(window, {
  preview: {
    openLink,
    navigation: navigationRef,
    settings: useSettingsStore,
    synchronizeClock: synchronize,
  },
});

function PreviewApp() {
  return (
    <AppRoot
      services={use(loadingServices)}
      apiUrl={pageOptions.apiUrl}
      createAuthClient={createHttpAuthClient}
    />
  );
}

registerRootComponent(function PreviewRoot() {
  return (
    <Suspense>
      <PreviewApp />
    </Suspense>
  );
});
