import {useTheme} from '../../hooks/useTheme';

/** Returns a function that gives the theme's chart colour for any index. */
export function useSeriesColor(): (colorIndex: number) => string {
  const {seriesColors, colors} = useTheme();
  return colorIndex => seriesColors[colorIndex % seriesColors.length] ?? colors.accent;
}
