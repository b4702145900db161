import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { lifecycle, resetSystemUiState } from '../../device/lifecycle';
import { photoPicker } from '../../device/photoPicker';

const mockResize = jest.fn();

jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
        release() {},
      }),
    }),
  },
}));

const ORIGINAL_URI = `${Paths.cache.uri}original.heic`;

function selectPhotos(...sizes) {
  const assets = sizes.map(([width, height]) => ({ uri: ORIGINAL_URI, width, height }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

beforeEach(() => jest.clearAllMocks());

test('only a photo with an edge above 2048 pixels is resized, along that edge', async () => {
  selectPhotos([4032, 3024], [3024, 4032], [2048, 1000]);

  await photoPicker.pickPhotos(5);

  expect(mockResize.mock.calls).toEqual([[{ width: 2048 }], [{ height: 2048 }]]);
});

test('a photo is re-encoded, and the copy with its metadata is deleted', async () => {
  new File(ORIGINAL_URI).create();
  selectPhotos([800, 600]);

  expect(await photoPicker.pickPhotos(1)).toEqual(['file:///mock/cache/original.heic.jpeg']);
  expect(new File(ORIGINAL_URI).exists).toBe(false);
});

test('the result of a picker that ignores the limit is truncated', async () => {
  selectPhotos([800, 600], [800, 600], [800, 600]);

  expect(await photoPicker.pickPhotos(2)).toHaveLength(2);
});

test('a denied permission opens no camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual([]);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'failed' }])(
  'the pending result %j holds no photos',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  },
);

test('the picker counts as system UI until it ends, also with an error', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('no activity'));

  const picking = photoPicker.pickPhotos(1);
  expect(lifecycle.isSystemUiOpen()).toBe(true);

  await expect(picking).rejects.toThrow('no activity');
  expect(lifecycle.isSystemUiOpen()).toBe(false);
});

test('a picker that never settles no longer counts as system UI after a reset', () => {
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  photoPicker.pickPhotos(1);

  resetSystemUiState();

  expect(lifecycle.isSystemUiOpen()).toBe(false);
});
