import { setSessionToken } from '../../../src/services/api/client';
import { buildPhotoSource } from '../../../src/services/api/photoSource';

test("a photo's source has the server's address and the session token", () => {
  setSessionToken('token-1');

  expect(buildPhotoSource('/photos/1')).toEqual({
    uri: 'https://api.example.com/photos/1',
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('the source of an absolute URI has no session token', () => {
  setSessionToken('token-1');

  expect(buildPhotoSource('file:///photo.jpg')).toEqual({ uri: 'file:///photo.jpg' });
});
