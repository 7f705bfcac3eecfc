import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from './types';

const PHOTO_SIZE_PIXELS = 320;
const JPEG_QUALITY = 0.8;

async function selectAsset(): Promise<ImagePickerAsset | undefined> {
  // Android can destroy the app while the picker is open, and then keeps the choice for the next launch.
  const pendingResult = await getPendingResultAsync();
  if (pendingResult && 'assets' in pendingResult && pendingResult.assets) return pendingResult.assets[0];

  const result = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  return result.assets?.[0];
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const asset = await selectAsset();
    if (!asset) return null;

    const side = Math.min(asset.width, asset.height);
    const image = await ImageManipulator.manipulate(asset.uri)
      .crop({
        originX: Math.floor((asset.width - side) / 2),
        originY: Math.floor((asset.height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: PHOTO_SIZE_PIXELS })
      .renderAsync();

    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return base64 ?? null;
  },
};
