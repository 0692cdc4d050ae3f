import {toLocalPeriod} from '../../utils/eventPeriods';
import {expandLocally} from './localOccurrences';

const RANGE = {from: new Date(2027, 1, 1).toISOString(), to: new Date(2027, 4, 1).toISOString()};

test.each([
  [null, []],
  [{frequency: 'daily', until: '2027-02-02'}, ['2027-02-01', '2027-02-02']],
  [{frequency: 'weekly', until: '2027-02-20'}, ['2027-02-07', '2027-02-14']],
  [{frequency: 'monthly'}, ['2027-02-28', '2027-03-31', '2027-04-30']],
])(
  'an unsent event on 31 January with recurrence %j occurs from February to April on %j',
  (recurrence, expectedDates) => {
    const firstOccurrence = toLocalPeriod(new Date(2027, 0, 31, 9), new Date(2027, 0, 31, 10));

    const occurrences = expandLocally({firstOccurrence, isAllDay: false, recurrence}, RANGE);

    expect(occurrences.map(occurrence => occurrence.startDate)).toEqual(expectedDates);
  },
);
