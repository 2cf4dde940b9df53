import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createApiClient, createUser } from './api';

/** Signs up a user and gives them the role with the operator's command. */
export async function createModerator() {
  const user = await createUser({ displayName: 'Deniz Aydın' });
  const { url } = await createApiClient().get('/dev/database');
  await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'civar', 'grant-moderator', user.email],
    { env: { ...process.env, DATABASE_URL: url } },
  );
  return user;
}

export function createReport(reporter, targetType, targetId) {
  return reporter.api.post('/reports', { targetType, targetId, reason: 'harassment' });
}

export function suspendUser(moderator, user, reason) {
  return moderator.api.post(`/moderation/users/${user.id}/suspension`, { reason });
}
