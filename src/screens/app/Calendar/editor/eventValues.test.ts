import {validateFrequency, validateUntil} from './eventRules';
import {createEventValues, getChangedEventFields, toEventFields, toEventValues} from './eventValues';

const VALUES = {...createEventValues('2030-03-15', 'workspace-id', {id: 'user-id', name: 'Mei'}), title: 'Review'};

test('an all-day event ends at the midnight after its last day', () => {
  const {firstOccurrence} = toEventFields({...VALUES, isAllDay: true, end: new Date(2030, 2, 16, 10)});

  expect(firstOccurrence).toEqual({
    start: new Date(2030, 2, 15).toISOString(),
    end: new Date(2030, 2, 17).toISOString(),
    startDate: '2030-03-15',
    endDate: '2030-03-16',
  });
});

test('renaming an all-day event from another time zone sends only the title', () => {
  const firstOccurrence = {
    start: '2030-03-14T18:30:00.000Z',
    end: '2030-03-15T18:30:00.000Z',
    startDate: '2030-03-15',
    endDate: '2030-03-15',
  };
  const values = toEventValues({...toEventFields(VALUES), isAllDay: true, firstOccurrence});

  expect(getChangedEventFields('Asia/Kolkata', values, {...values, title: 'Holi'})).toEqual({title: 'Holi'});
});

test('moving a timed event keeps its own time zone', () => {
  const changedFields = getChangedEventFields('Asia/Kolkata', VALUES, {...VALUES, start: new Date(2030, 2, 15, 8)});

  expect(changedFields.timeZone).toBe('Asia/Kolkata');
});

test('a two-day event cannot repeat daily', () => {
  expect(validateFrequency({...VALUES, frequency: 'daily', end: new Date(2030, 2, 17)})).toMatch(/too long/);
});

test('a series cannot end before it starts', () => {
  expect(validateUntil({...VALUES, frequency: 'daily', until: '2030-03-14'})).toMatch(/start date/);
});
