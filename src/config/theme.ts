const lightColors = {
  brand: '#00539B',
  'on-brand': '#FFFFFF',
  'on-brand-muted': '#DBEAFE',
  action: '#00539B',
  'action-alternate': '#0077B6',
  selection: '#1A6DF5',
  background: '#F8FAFC',
  backdrop: '#DFE6EE',
  surface: '#FFFFFF',
  'surface-muted': '#F1F5F9',
  tooltip: '#111827',
  divider: '#E2E8F0',
  'control-outline': '#818C9D',
  foreground: '#1F2937',
  'foreground-muted': '#666D7A',
  accent: '#00539B',
  'accent-subtle': '#DBEAFE',
  success: '#047857',
  'success-subtle': '#D1FAE5',
  warning: '#92400E',
  'warning-subtle': '#FEF3C7',
  danger: '#B91C1C',
  'danger-subtle': '#FEE2E2',
  'danger-fill': '#DC2626',
};

export type ColorToken = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  brand: '#004480',
  'on-brand': '#FFFFFF',
  'on-brand-muted': '#DBEAFE',
  action: '#0076DC',
  'action-alternate': '#0076DC',
  selection: '#0076DC',
  background: '#0E161A',
  backdrop: '#161F24',
  surface: '#212A30',
  'surface-muted': '#2A353C',
  tooltip: '#111827',
  divider: '#334155',
  'control-outline': '#76828F',
  foreground: '#F3F6F4',
  'foreground-muted': '#9CA3AF',
  accent: '#6BBAFF',
  'accent-subtle': '#16344F',
  success: '#34D399',
  'success-subtle': '#173D35',
  warning: '#FBBF24',
  'warning-subtle': '#42381C',
  danger: '#F87171',
  'danger-subtle': '#45252A',
  'danger-fill': '#DC2626',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {light: lightColors, dark: darkColors};

export const CHART_SERIES_COLORS: Record<ColorScheme, string[]> = {
  light: ['#2D7ABC', '#37A551', '#EB6B34', '#9C76F7', '#E660B3', '#279DC1', '#B68B0A', '#EE4949'],
  dark: ['#2D7ABC', '#3EBC5C', '#EF8B60', '#9C76F7', '#E975BD', '#5BC0DE', '#F3C12A', '#EE4949'],
};

/** One family per weight: Android does not select a custom font's file by `fontWeight`. */
export const FONT_FAMILIES = {
  normal: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semibold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
};

export const TABLET_MIN_WIDTH = 768;
export const FORM_MAX_WIDTH = 560;
