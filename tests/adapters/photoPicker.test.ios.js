import * as ImagePicker from 'expo-image-picker';

import { IOS_DISMISSAL_DURATION_MS, pickPhotos } from '../../src/adapters/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the result waits for the picker's closing animation", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  const onResult = jest.fn();

  pickPhotos({ source: 'library' }).then(onResult);

  await jest.advanceTimersByTimeAsync(IOS_DISMISSAL_DURATION_MS - 1);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledTimes(1);
});
