import {create} from 'zustand';

export type ThemePreference = 'system' | 'light' | 'dark';

interface AppearanceState {
  themePreference: ThemePreference;
}

export const useAppearanceStore = create<AppearanceState>(() => ({themePreference: 'system'}));

export function setThemePreference(themePreference: ThemePreference): void {
  useAppearanceStore.setState({themePreference});
}
