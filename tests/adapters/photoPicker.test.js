import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickPhotos } from '../../src/adapters/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(size) {
  const resize = jest.fn();
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
    }),
  }));
  return resize;
}

beforeEach(() => {
  mockDecodedImage({ width: 800, height: 600 });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'camera' }] });
});

test('library photos are converted to JPEG', async () => {
  expect(await pickPhotos({ source: 'library', limit: 2 })).toEqual({
    isDenied: false,
    uris: ['a.jpeg', 'b.jpeg'],
  });
});

test.each([
  [50_000, 'logo.png'],
  [3_000_000, 'logo.png.jpeg'],
])('only a small PNG keeps its transparency (%d bytes)', async (fileSize, expectedUri) => {
  const asset = { uri: 'logo.png', mimeType: 'image/png', fileSize };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  expect((await pickPhotos({ source: 'library' })).uris).toEqual([expectedUri]);
});

test('the library opens without a permission request', async () => {
  await pickPhotos({ source: 'library' });

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('the library returns photos in the order in which they were chosen', async () => {
  await pickPhotos({ source: 'library', limit: 2 });

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].orderedSelection).toBe(true);
});

test('photos beyond the limit are dropped', async () => {
  expect((await pickPhotos({ source: 'library', limit: 1 })).uris).toEqual(['a.jpeg']);
});

test('a cancelled picker gives no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos({ source: 'library' })).toEqual({ isDenied: false, uris: [] });
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
])('a photo of %j is limited to 1,600 px on its longer side', async (size, expectedCalls) => {
  const resize = mockDecodedImage(size);

  await pickPhotos({ source: 'library' });

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a granted camera permission gives the captured photo', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await pickPhotos({ source: 'camera' })).toEqual({
    isDenied: false,
    uris: ['camera.jpeg'],
  });
});

test.each([true, false])(
  'a refused camera permission with canAskAgain=%s is reported as denied',
  async (canAskAgain) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await pickPhotos({ source: 'camera' })).toEqual({ isDenied: true, uris: [] });
  },
);

test('a refused storage permission, which the camera needs on Android 9, is reported as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhotos({ source: 'camera' })).toEqual({ isDenied: true, uris: [] });
});
