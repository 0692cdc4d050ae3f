import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTheme} from '../hooks/useTheme';

interface ThemedNavigationContainerProps {
  children: ReactNode;
}

export default function ThemedNavigationContainer({children}: ThemedNavigationContainerProps): ReactElement {
  const {isDark, colors} = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.divider,
        notification: colors['danger-fill'],
      },
    }),
    [isDark, colors],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
