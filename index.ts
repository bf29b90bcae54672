import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { createHttpAuthClient } from '@/lib/api/auth-client';
import { expoServices } from '@/platform/expo-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

void preventAutoHideAsync();

registerRootComponent(function PhoneApp() {
  return createElement(AppRoot, {
    services: expoServices,
    apiUrl,
    createAuthClient: createHttpAuthClient,
  });
});
