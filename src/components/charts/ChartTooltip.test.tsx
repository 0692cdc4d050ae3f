import {fireEvent, render, screen} from '@testing-library/react-native';
import ChartTooltip from './ChartTooltip';

test.each([
  ['right of a point at the left edge', 40, 100, {left: 0, transform: [{translateX: 50}]}],
  ['left of a point at the right edge', 290, 100, {right: 0, transform: [{translateX: -20}]}],
  ['within the chart when it is wider than either side', 150, 220, {left: 0, transform: [{translateX: 80}]}],
])('a tooltip is positioned %s', (_description, x, width, expected) => {
  render(<ChartTooltip anchor={{x, y: 80}} chartWidth={300} valueLabel="€100" dateLabel="2 Mar 2026" />);

  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width, height: 44}}});

  expect(screen.root).toHaveStyle(expected);
});
