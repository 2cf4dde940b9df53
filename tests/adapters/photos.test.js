import { File, Paths } from 'expo-file-system';

import { photos } from '../../src/adapters/photos';

jest.mock('../../src/adapters/photoPicker', () => ({}));

async function savePickedPhoto(name) {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('jpeg bytes');
  await photos.saveCopy(name, pickedFile.uri);
  return pickedFile;
}

beforeEach(() => {
  photos.selectAccount('account-1');
  return photos.removeAllCopies();
});

test('the multipart part has the unchanged URI, a name and the JPEG type', async () => {
  expect(await photos.createUploadPart('file:///cache/a.jpg')).toEqual({
    uri: 'file:///cache/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('a copy is readable after the picked file is deleted', async () => {
  const pickedFile = await savePickedPhoto('first');

  pickedFile.delete();

  expect(await new File(await photos.getCopyUri('first')).text()).toBe('jpeg bytes');
});

test('a removed copy has no URI', async () => {
  await savePickedPhoto('first');

  await photos.removeCopy('first');

  expect(await photos.getCopyUri('first')).toBeNull();
});

test('removing a missing copy succeeds', async () => {
  await expect(photos.removeCopy('missing')).resolves.toBeUndefined();
});

test('removeAllCopies leaves no copy', async () => {
  await savePickedPhoto('first');

  await photos.removeAllCopies();

  expect(await photos.getCopyUri('first')).toBeNull();
});

test("an account cannot read another account's copy", async () => {
  await savePickedPhoto('first');

  photos.selectAccount('account-2');

  expect(await photos.getCopyUri('first')).toBeNull();
});

test("removeAllCopies keeps another account's copy", async () => {
  await savePickedPhoto('first');
  photos.selectAccount('account-2');

  await photos.removeAllCopies();

  photos.selectAccount('account-1');
  expect(await photos.getCopyUri('first')).toMatch(/account-1\/first.jpg$/);
});
