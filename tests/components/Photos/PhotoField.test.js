import { fireEvent, screen } from '@testing-library/react-native';

import { PhotoField } from '../../../src/components/Photos/PhotoField';
import { photoUrlsSchema } from '../../../src/components/Photos/photoSchemas';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderField } from '../../support/renderField';

function renderPhotoField(options) {
  return renderField(PhotoField, {
    schema: photoUrlsSchema,
    defaultValue: [],
    limit: 3,
    ...options,
  });
}

function acceptUpload(id) {
  mockApi.onPost('/photos').replyOnce(201, { id, url: `/photos/${id}` });
}

async function addPhoto(source = 'Choose from library') {
  await pressButton('Add photo');
  fireEvent.press(screen.getByRole('button', { name: source }));
}

test('picked photos are submitted as URLs in the order picked', async () => {
  acceptUpload('a');
  acceptUpload('b');
  const { adapters, onSubmit } = await renderPhotoField();
  adapters.photos.pickPhotos.mockResolvedValue({ uris: ['file:///a.jpg', 'file:///b.jpg'] });

  await addPhoto();
  await screen.findByRole('button', { name: 'View photo 2' });
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(['/photos/a', '/photos/b']);
});

test('a photo that is still uploading stops the form', async () => {
  mockApi
    .onPost('/photos')
    .reply(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  const { onSubmit } = await renderPhotoField();

  await addPhoto();
  await screen.findByRole('progressbar', { name: 'Uploading photo' });
  await pressButton('Save');

  expect(await screen.findByText(/A photo hasn't uploaded yet/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a failed upload succeeds on retry', async () => {
  mockApi.onPost('/photos').networkErrorOnce();
  acceptUpload('a');
  await renderPhotoField();

  await addPhoto();
  await pressButton('Upload failed. Try again');

  expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

test('a removed photo is not submitted', async () => {
  const { onSubmit } = await renderPhotoField({ defaultValue: ['/photos/a', '/photos/b'] });

  await pressButton('Remove photo 1');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(['/photos/b']);
});

test('the picker is limited to the remaining count', async () => {
  acceptUpload('b');
  const { adapters } = await renderPhotoField({ defaultValue: ['/photos/a'] });

  await addPhoto();
  await screen.findByRole('button', { name: 'View photo 2' });

  expect(adapters.photos.pickPhotos).toHaveBeenCalledWith({ source: 'library', limit: 2 });
});

test('a full field has no add button', async () => {
  await renderPhotoField({ defaultValue: ['/photos/a'], limit: 1 });

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('a denied camera permission offers the system settings', async () => {
  const { adapters } = await renderPhotoField();
  adapters.photos.pickPhotos.mockResolvedValue({ isDenied: true, uris: [] });

  await addPhoto('Take a photo');
  await pressButton('Open settings');

  expect(adapters.systemLinks.openSettings).toHaveBeenCalledTimes(1);
});

test('an unreadable photo shows an error', async () => {
  const { adapters } = await renderPhotoField();
  adapters.photos.pickPhotos.mockRejectedValue(new Error('Could not decode the image'));

  await addPhoto();

  expect(await screen.findByText(/We couldn't get that photo/)).toBeOnTheScreen();
});

test('keepsCopies saves a copy under the id of the upload', async () => {
  acceptUpload('a');
  const { adapters } = await renderPhotoField({ keepsCopies: true });

  await addPhoto();
  await screen.findByRole('button', { name: 'View photo 1' });

  expect(adapters.photos.saveCopy).toHaveBeenCalledWith('a', 'file:///photo.jpg');
});

test('the viewer opens at the pressed photo and moves to the next', async () => {
  await renderPhotoField({ defaultValue: ['/photos/a', '/photos/b', '/photos/c'] });

  await pressButton('View photo 2');
  await pressButton('Next photo');

  expect(screen.getByLabelText('Photo 3')).toBeOnTheScreen();
});
