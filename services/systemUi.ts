import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Appearance, Linking, Share } from 'react-native';

export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface SystemUi {
  openAppSettings(): Promise<void>;
  /** Makes the keyboard and system sheets match the app. */
  setColorScheme(preference: ColorSchemePreference): void;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
}

export const deviceSystemUi: SystemUi = {
  openAppSettings: () => Linking.openSettings(),

  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
