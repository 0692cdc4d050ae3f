import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import type {MarksProps} from './LineMarks';
import {createBarPath, type Coordinates} from './paths';

export default function BarMarks({layout, color, selectedPoint}: MarksProps): ReactElement {
  const createPath = (point: Coordinates): string => createBarPath(point, layout.barWidth, layout.baselineY);
  return (
    <G>
      <Path d={layout.points.map(createPath).join('')} fill={color} fillOpacity={selectedPoint ? 0.4 : 1} />
      {selectedPoint && <Path d={createPath(selectedPoint)} fill={color} />}
    </G>
  );
}
