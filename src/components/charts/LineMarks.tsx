import type {ReactElement} from 'react';
import {Circle, G, Line, Path} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';
import {createAreaPath, createLinePath} from './paths';
import type {PlotLayout, PlottedPoint} from './plotLayout';

const MAX_DOTTED_POINT_COUNT = 12;

export interface MarksProps {
  layout: PlotLayout;
  color: string;
  selectedPoint: PlottedPoint | undefined;
}

export default function LineMarks({layout, color, selectedPoint}: MarksProps): ReactElement {
  const {colors} = useTheme();
  const {points, baselineY, bottom} = layout;
  return (
    <G>
      <Path d={createAreaPath(points, baselineY)} fill={color} fillOpacity={0.14} />
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {points.length <= MAX_DOTTED_POINT_COUNT &&
        points.map(({bucketIndex, x, y}) => <Circle key={bucketIndex} cx={x} cy={y} r={3} fill={color} />)}
      {selectedPoint && (
        <G>
          <Line x1={selectedPoint.x} x2={selectedPoint.x} y1={selectedPoint.y} y2={bottom} stroke={color} />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={5}
            fill={color}
            stroke={colors['on-brand']}
            strokeWidth={2}
          />
        </G>
      )}
    </G>
  );
}
