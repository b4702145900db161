import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from '../../constants/photos';
import { chooseFiles } from './files';

async function encodeJpeg(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })).bytes();
}

export function createBrowserPhotoPicker({ files, photoPicker }) {
  async function pickPhotos(limit) {
    const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    const photos = await Promise.all(chosenFiles.slice(0, limit).map(encodeJpeg));
    return photos.map((bytes) => files.writeTemporaryFile('jpg', bytes));
  }

  return {
    ...photoPicker,
    pickPhotos,
    takePhoto: async () =>
      (await photoPicker.getCameraPermission()) === 'granted' ? pickPhotos(1) : [],
  };
}
