import {distributeRows, groupIntoRows} from './arrangeWidgets';

const tile = {type: 'kpi', targetValue: null};
const milestone = {type: 'kpi', targetValue: 10};
const chart = {type: 'line', targetValue: null};

test('only neighbouring tiles share a row', () => {
  expect(groupIntoRows([tile, tile, tile, milestone, tile, chart], 2)).toEqual([
    [tile, tile],
    [tile],
    [milestone],
    [tile],
    [chart],
  ]);
});

test('a row goes to the shortest column', () => {
  expect(distributeRows([[chart], [milestone], [tile]], 2)).toEqual([[[chart]], [[milestone], [tile]]]);
});
