import { renderHook } from '@testing-library/react-native';

import { AdaptersProvider } from '../../src/context/AdaptersContext';
import { useDraftPhotos } from '../../src/hooks/usePhotos';
import { createFakeAdapters } from '../support/fakeAdapters';
import { buildErrorBody, mockApi } from '../support/mockApi';

function renewPhotoUrls(urls) {
  const adapters = createFakeAdapters();
  const { result } = renderHook(useDraftPhotos, {
    wrapper: ({ children }) => <AdaptersProvider adapters={adapters}>{children}</AdaptersProvider>,
  });
  return result.current.renewPhotoUrls(urls);
}

beforeEach(() => {
  mockApi.onPost('/photos').reply(201, { id: 'new', url: '/photos/new' });
});

test('a draft photo that the server still has keeps its URL', async () => {
  mockApi.onGet('/photos/old/thumbnail').reply(200);

  expect(await renewPhotoUrls(['/photos/old'])).toEqual(['/photos/old']);
});

test('a draft photo that the server deleted is uploaded again', async () => {
  mockApi.onGet('/photos/old/thumbnail').reply(404, buildErrorBody({ code: 'not_found' }));

  expect(await renewPhotoUrls(['/photos/old'])).toEqual(['/photos/new']);
});

test('an unreachable server rejects the renewal', async () => {
  mockApi.onGet('/photos/old/thumbnail').networkError();

  await expect(renewPhotoUrls(['/photos/old'])).rejects.toMatchObject({
    code: 'server_unreachable',
  });
});
