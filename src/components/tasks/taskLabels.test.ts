import {getRelativeDate} from '../../../test/planning';
import {getTaskChip} from './taskLabels';

test.each([
  ['todo', -1, 'Overdue'],
  ['in_progress', -1, 'Overdue'],
  ['done', -1, 'Done'],
  ['todo', 0, 'To do'],
])('a task with status %s that is due in %i days is marked "%s"', (status, dayOffset, expectedLabel) => {
  expect(getTaskChip({status, dueDate: getRelativeDate(dayOffset)}).label).toBe(expectedLabel);
});
