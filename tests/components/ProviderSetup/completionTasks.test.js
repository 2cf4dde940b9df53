import { listCompletionTasks } from '../../../src/components/ProviderSetup/completionTasks';
import { buildOwnProfile } from '../../support/providerProfiles';

function listDoneNames(profile, portfolioItems) {
  const tasks = listCompletionTasks(profile, portfolioItems);
  return tasks.filter((task) => task.isDone).map((task) => task.name);
}

test('a profile with only the required fields has no task done', () => {
  expect(listDoneNames(buildOwnProfile(), [])).toEqual([]);
});

test.each([
  [{ isCertification: false, certificationState: null }, ['project']],
  [{ isCertification: false, certificationState: null, hidden: true }, []],
  [{ isCertification: true, certificationState: 'pending' }, ['certification']],
  [{ isCertification: true, certificationState: 'rejected' }, []],
])('the portfolio item %j completes %j', (item, expectedNames) => {
  expect(listDoneNames(buildOwnProfile(), [item])).toEqual(expectedNames);
});
