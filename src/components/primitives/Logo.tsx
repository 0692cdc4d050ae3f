import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';

interface LogoProps {
  size: number;
}

/** For a brand-coloured background. */
export default function Logo({size}: LogoProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 80 80" fill={colors['on-brand']} aria-hidden>
      <Path d="M40 1 80 23v7H0v-7z" />
      <Rect x={7} y={36} width={11} height={30} rx={2} />
      <Rect x={62} y={36} width={11} height={30} rx={2} />
      <Path d="M27 66V49a13 13 0 0 1 26 0v17z" opacity={0.6} />
      <Rect y={71} width={80} height={7} rx={2} />
    </Svg>
  );
}
