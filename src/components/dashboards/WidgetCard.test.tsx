import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {listAncestors, setWindowSize} from '../../../test/display';
import WidgetCard from './WidgetCard';

const WIDGET = {title: 'Revenue', type: 'line', unit: '€', targetValue: null, isLowerBetter: false, sortIndex: 0};
const SERIES = {
  from: '2026-03-01',
  to: '2026-03-03',
  bucketInterval: 'day',
  points: [
    {date: '2026-03-01', value: 300, label: 'Lyon'},
    {date: '2026-03-02', value: 100, label: 'Porto'},
    {date: '2026-03-03', value: -50, label: null},
  ],
  currentValue: 350,
  previousValue: 280,
  omittedValue: null,
  newestPointAt: '2026-03-03T00:00:00Z',
};

afterEach(() => jest.clearAllMocks());

function renderCard(widget, series) {
  const query = {data: {...SERIES, ...series}, error: null};
  render(<WidgetCard widget={{...WIDGET, ...widget}} query={query} />, {wrapper: GestureHandlerRootView});
}

function renderChart(type = 'line', series = {}) {
  renderCard({type}, series);
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 330, height: 160}}});
  return chart;
}

function fireGesture(testId, positions) {
  act(() => fireGestureHandler(getByGestureTestId(testId), positions));
}

function fireTap(testId, position) {
  fireGesture(testId, [position, position]);
}

function fireScreenReaderAction(chart, actionName) {
  fireEvent(chart, 'accessibilityAction', {nativeEvent: {actionName}});
}

test.each(['line', 'bar'])("a tap on a %s chart shows the nearest point's tooltip", type => {
  const chart = renderChart(type);

  fireTap('chart-tap', {x: 170});

  expect(chart).toHaveTextContent(/€100.*2 Mar 2026/);
});

test.each([
  [1_234_567.89, '€1,234,567.89', 2.54],
  [-5e17, '−€500,000,000,000,000,000', 1.32],
])('the tooltip of %d limits its font scale to keep "%s" on one line', (value, text, expected) => {
  renderChart('line', {points: [{date: '2026-03-02', value}]});

  fireTap('chart-tap', {x: 170});

  expect(screen.getByText(text).props.maxFontSizeMultiplier).toBeCloseTo(expected);
});

test('a second tap on the point hides the tooltip', () => {
  renderChart();
  fireTap('chart-tap', {x: 170});

  fireTap('chart-tap', {x: 175});

  expect(screen.queryByText('2 Mar 2026')).toBeNull();
});

test('the tooltip follows a drag', () => {
  renderChart();

  fireGesture('chart-pan', [{x: 60}, {x: 70}, {x: 200}, {x: 320}, {x: 320}]);

  expect(screen.getByText('3 Mar 2026')).toBeVisible();
});

test.each([
  [[], '−€50, 3 Mar 2026'],
  [['increment'], '−€50, 3 Mar 2026'],
  [['decrement'], '€100, 2 Mar 2026'],
  [['decrement', 'decrement', 'decrement'], '€300, 1 Mar 2026'],
  [['decrement', 'increment'], '−€50, 3 Mar 2026'],
])('after the screen reader actions %j the chart has the value "%s"', (actionNames, text) => {
  const chart = renderChart();

  actionNames.forEach(actionName => fireScreenReaderAction(chart, actionName));

  expect(chart).toHaveAccessibilityValue({text});
});

test('the point that a swipe selects is announced to VoiceOver only', () => {
  fireScreenReaderAction(renderChart(), 'decrement');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['€100, 2 Mar 2026']] : [],
  );
});

test("a chart's screen reader actions have labels", () => {
  const {accessibilityActions} = renderChart().props;

  expect(accessibilityActions.map(action => action.label)).toEqual(['Next value', 'Previous value']);
});

test.each(['Lyon, €300, 75%', 'No label, −€50'])('a pie announces "%s"', label => {
  renderCard({type: 'pie'});

  expect(screen.getByLabelText(label)).toBeVisible();
});

test.each([
  [12_345_678.9, 'min-w-40'],
  [123_456_789.1, 'min-w-64'],
])('the legend of a pie with the value %d has the width class %s', async (value, expected) => {
  await setWindowSize({fontScale: 1});

  renderCard({type: 'pie'}, {points: [{label: 'Lyon', value}]});

  const classNames = listAncestors(screen.getByText('Lyon')).flatMap(({props}) => props.className?.split(' '));
  expect(classNames).toContain(expected);
});

test("a tap on a slice shows the slice's value", () => {
  renderCard({type: 'pie'});

  fireTap('pie-tap', {x: 30, y: 30});

  expect(screen.getByText('€100')).toBeVisible();
});

test.each([
  ['sum', 'All others'],
  ['last', 'All others'],
  ['average', 'Total of other averages'],
])('a pie with the aggregation "%s" merges the labels past the seventh as "%s"', (aggregation, expected) => {
  const points = Array.from({length: 10}, (_, index) => ({label: `Depot ${index}`, value: 10}));

  renderCard({type: 'pie', aggregation}, {points});

  expect(screen.getByLabelText(`${expected}, €30, 30%`)).toBeVisible();
});

test.each([
  [280, 'Up 25%'],
  [700, 'Down 50%'],
  [-350, 'Up 200%'],
  [0, 'Up €350'],
  [2, 'Up €348'],
])('a KPI that went from %d to 350 is "%s"', (previousValue, expected) => {
  renderCard({type: 'kpi'}, {previousValue});

  expect(screen.getByLabelText(`${expected} on the previous period`)).toBeVisible();
});

test('a KPI with a target shows its progress', () => {
  renderCard({type: 'kpi', targetValue: 500});

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 70});
});

test('a KPI above its ceiling says so to a screen reader', () => {
  renderCard({type: 'kpi', targetValue: 300, isLowerBetter: true});

  expect(screen.getByRole('progressbar', {name: 'Revenue, over the limit'})).toBeVisible();
});

test.each(['kpi', 'line', 'bar', 'pie'])('a %s without points has an empty state', type => {
  renderCard({type}, {points: [], currentValue: null});

  expect(screen.getByText('No data in this period')).toBeVisible();
});
