import type { SystemUi } from '@/services/systemUi';
import { delay } from 'es-toolkit';

import type { FakePushGateway } from '../fakes/pushGateway';
import { promptChoice, showBanner } from '../overlay/overlayState';

const VISIBILITY_DURATION_MS = 100;

export function createBrowserSystemUi(pushGateway: FakePushGateway): SystemUi {
  return {
    async openAppSettings() {
      pushGateway.setPermission(
        await promptChoice('Test system settings: notifications', {
          Allow: 'granted',
          "Don't allow": 'denied',
        } as const),
      );
      // The app reads the permission when it returns to the foreground.
      await simulateVisibility('hidden');
      await simulateVisibility('visible');
      Reflect.deleteProperty(document, 'visibilityState');
    },

    setColorScheme(preference) {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference;
    },

    deleteSharedFiles: () => undefined,

    shareText(text) {
      showBanner({ source: 'Test share sheet', text });
      return Promise.resolve();
    },

    shareJsonFile(fileName, content) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      return Promise.resolve();
    },
  };
}

async function simulateVisibility(visibilityState: DocumentVisibilityState) {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  // React must render each state, or it would batch the two changes into none.
  await delay(VISIBILITY_DURATION_MS);
}
