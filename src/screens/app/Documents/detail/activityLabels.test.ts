import {collapseRepeats, describeActivity} from './activityLabels';

test.each([
  [{action: 'version_restore', sourceVersionNumber: 1, versionNumber: 3}, 'Restored version 1 as version 3'],
  [{action: 'share', isCopy: true}, 'Sent a copy'],
  [{action: 'share', principalType: 'user'}, 'Shared with a colleague'],
  [{action: 'permission_change', principalType: 'user'}, 'Changed the permissions'],
  [
    {action: 'permission_change', principalType: 'role', principalName: 'admin', level: 'edit'},
    'Allowed all administrators in the organisation to edit',
  ],
  [
    {action: 'permission_change', principalType: 'workspace', principalName: 'Sales'},
    'Removed the access of everyone in Sales',
  ],
])('%j is described as "%s"', (activity, expected) => {
  expect(describeActivity(activity)).toBe(expected);
});

test('only consecutive repeats by one user are merged', () => {
  const views = ['amara', 'amara', 'jonas', 'amara'].map(actorId => ({actorId, action: 'view', versionNumber: 1}));

  expect(collapseRepeats(views).map(summary => summary.repeatCount)).toEqual([2, 1, 1]);
});
