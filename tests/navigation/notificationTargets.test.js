import openApi from '../../server/openapi.json';
import {
  getTargetKind,
  getTargetRoute,
  isChatOfConversation,
} from '../../src/navigation/notificationTargets';
import { Routes } from '../../src/navigation/routeNames';
import { buildConversation } from '../support/chat';

test('every notification type of the server has a target kind', () => {
  const types = openApi.components.schemas.NotificationType.enum;

  expect(types.filter((type) => !getTargetKind({ type }))).toEqual([]);
});

test.each([
  ['leadReceived', 'provider', { name: Routes.LeadDetail, params: { requestId: 'target-1' } }],
  ['requestExpired', 'provider', { name: Routes.LeadDetail, params: { requestId: 'target-1' } }],
  ['requestExpired', 'customer', { name: Routes.RequestDetail, params: { requestId: 'target-1' } }],
  ['quoteAccepted', 'provider', { name: Routes.JobDetail, params: { jobId: 'target-1' } }],
  ['reviewReplied', 'customer', { name: Routes.JobDetail, params: { jobId: 'target-1' } }],
  ['certificationVerified', 'provider', { name: Routes.Portfolio }],
  ['reportActioned', null, null],
  ['typeOfALaterRelease', 'customer', null],
])('%s in the role %s has the route %j', (type, role, expectedRoute) => {
  expect(getTargetRoute({ type, role, targetId: 'target-1' })).toEqual(expectedRoute);
});

test.each([
  [{ conversationId: 'conversation-1' }, true],
  [{ providerId: 'provider-1' }, true],
  [{ conversationId: 'conversation-2' }, false],
  [{ customerId: 'provider-1' }, false],
])('isChatOfConversation with the params %j returns %s', (params, expectedResult) => {
  const route = { name: Routes.Chat, params };

  expect(isChatOfConversation(route, buildConversation())).toBe(expectedResult);
});
