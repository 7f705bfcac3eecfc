import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from './types';

const SHARED_DIRECTORY_NAME = 'exports';

export const deviceSharingService: SharingService = {
  async shareText(message) {
    // Android drops the `url` field, so links go in `message`.
    await Share.share({ message });
  },

  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },

  async shareViewImage(view, { width, height }) {
    // iOS takes the size in points and Android in pixels.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view, {
      format: 'png',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });

    // iOS returns a bare path.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
