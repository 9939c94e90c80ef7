import './locales/i18n';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from './components/navigation/AppProviders';
import type { AppServices } from './services/appServices';
import { createAppStore } from './store/createAppStore';
import { refreshInBackground } from './store/thunks/lifecycle';

const routes = require.context('./app', true, /\.tsx$/);

/** Returns the root component, running on `services`. */
export function createApp(services: AppServices) {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  services.backgroundRefresh.registerTask(() => store.dispatch(refreshInBackground()));

  return function App() {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
