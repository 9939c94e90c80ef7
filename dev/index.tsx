import { createApp } from '@/createApp';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browserServices';
import { setUpBrowserPreview } from './browser/previewSupport';
import { DevOverlay } from './overlay/DevOverlay';
import { createPhoneServices } from './phoneServices';

const isBrowser = Platform.OS === 'web';
if (isBrowser) setUpBrowserPreview();

const App = createApp(isBrowser ? createBrowserServices() : createPhoneServices());

function DevApp() {
  return (
    <>
      <App />
      <DevOverlay />
    </>
  );
}

registerRootComponent(DevApp);
