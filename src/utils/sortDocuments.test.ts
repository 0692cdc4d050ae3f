import {sortDocuments} from './sortDocuments';

const DOCUMENTS = [
  {name: 'Zones.txt', updatedAt: '2027-03-02T09:00:00.000Z'},
  {name: 'Plan.txt', updatedAt: '2027-03-01T09:00:00.000Z'},
  {name: 'audit.txt', updatedAt: '2027-03-03T09:00:00.000Z'},
];

test.each([
  ['newest', ['audit.txt', 'Zones.txt', 'Plan.txt']],
  ['oldest', ['Plan.txt', 'Zones.txt', 'audit.txt']],
  ['name', ['audit.txt', 'Plan.txt', 'Zones.txt']],
])('sort "%s" gives %j', (sort, expected) => {
  expect(sortDocuments(DOCUMENTS, sort).map(document => document.name)).toEqual(expected);
});
