import { registerRootComponent } from 'expo';

import { createApp } from './createApp';
import { createDeviceServices } from './services/deviceServices';
import { deviceMusicLibrary } from './services/musicLibrary/deviceMusicLibrary';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL is not set: expected the API address, such as https://api.example.com',
  );
}

registerRootComponent(createApp(createDeviceServices(serverUrl, deviceMusicLibrary)));
