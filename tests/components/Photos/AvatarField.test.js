import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AvatarField } from '../../../src/components/Photos/AvatarField';
import { avatarUrlSchema } from '../../../src/components/Photos/photoSchemas';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderField } from '../../support/renderField';
import { buildAccount } from '../../support/session';

function renderAvatarField(defaultValue) {
  return renderField(AvatarField, { schema: avatarUrlSchema, defaultValue, user: buildAccount() });
}

test('a picked photo replaces the avatar', async () => {
  mockApi.onPost('/photos').reply(201, { id: 'new', url: '/photos/new' });
  const { onSubmit } = await renderAvatarField('/photos/old');

  await pressButton('Change photo');
  fireEvent.press(screen.getByRole('button', { name: 'Choose from library' }));
  await waitFor(() => {
    expect(mockApi.history.post).toHaveLength(1);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('/photos/new');
});

test('a removed avatar is submitted as null', async () => {
  const { onSubmit } = await renderAvatarField('/photos/old');

  await pressButton('Remove');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(null);
});
