import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Appearance, Linking, Share } from 'react-native';

export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface SystemUi {
  openAppSettings(): Promise<void>;
  /** Makes the keyboard and system sheets match the app. */
  setColorScheme(preference: ColorSchemePreference): void;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** A shared file outlives its sheet, because the receiving app may read it later. */
  deleteSharedFiles(): void;
}

const SHARED_DIRECTORY_NAME = 'shared';

export const deviceSystemUi: SystemUi = {
  openAppSettings: () => Linking.openSettings(),

  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
