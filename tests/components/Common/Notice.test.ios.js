import { AccessibilityInfo } from 'react-native';

import { Notice } from '../../../src/components/Common';
import { renderWithApp } from '../../support/renderWithApp';

test.each([
  ['error', [['The server is unreachable.', { queue: true }]]],
  ['info', []],
])('VoiceOver announces only an error (tone=%s)', async (tone, expectedCalls) => {
  await renderWithApp(<Notice tone={tone} message="The server is unreachable." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
});
