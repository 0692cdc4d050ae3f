import {useColorScheme} from 'nativewind';
import {CHART_SERIES_COLORS, THEME_COLORS, type ThemeColors} from '../config/theme';

interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  seriesColors: string[];
}

/** For what classes cannot style: icons, SVG and third-party components. */
export function useTheme(): Theme {
  const colorScheme = useColorScheme().colorScheme === 'dark' ? 'dark' : 'light';
  return {
    isDark: colorScheme === 'dark',
    colors: THEME_COLORS[colorScheme],
    seriesColors: CHART_SERIES_COLORS[colorScheme],
  };
}
