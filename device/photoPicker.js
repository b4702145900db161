import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from '../constants/photos';
import { removeIfPresent } from './directories';
import { showSystemUi } from './lifecycle';
import { toPermission } from './toPermission';

/** Re-encoding drops EXIF data such as the GPS position, and converts HEIC. */
async function encodeJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize({ [width >= height ? 'width' : 'height']: MAX_PHOTO_EDGE_PIXELS });
    }
    image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
    // uri is the picker's copy in the cache, not the photo in the library.
    removeIfPresent(new File(uri));
  }
}

/** Encodes one photo at a time: a decoded 48-megapixel photo takes about 200 MB. */
async function encodeAssets(pickerResult, limit) {
  const uris = [];
  // Android's fallback picker ignores selectionLimit.
  for (const asset of (pickerResult?.assets ?? []).slice(0, limit)) {
    uris.push(await encodeJpeg(asset));
  }
  return uris;
}

export const photoPicker = {
  getCameraPermission: async () => toPermission(await getCameraPermissionsAsync()),

  async takePhoto() {
    const { granted } = await showSystemUi(() => requestCameraPermissionsAsync());
    return granted ? encodeAssets(await showSystemUi(() => launchCameraAsync())) : [];
  },

  async pickPhotos(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return encodeAssets(await showSystemUi(() => launchImageLibraryAsync(options)), limit);
  },

  getPendingPhotos: async () => encodeAssets(await getPendingResultAsync()),
};
