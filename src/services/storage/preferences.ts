import {setThemePreference, useAppearanceStore} from '../../stores/useAppearanceStore';
import type {NativeServices, Unsubscribe} from '../../types/nativeServices';

/** Settings of the installation. They outlive a session, so they hold nothing about a user. */
export interface Preferences {
  getInstallationId(): string;
  /** Restores the theme, and saves each change to it. */
  persistTheme(): Unsubscribe;
}

export function createPreferences({keyValueStorage, cryptography}: NativeServices): Preferences {
  const store = keyValueStorage.openStore('preferences');
  return {
    getInstallationId() {
      const installationId = store.getItem('installationId') ?? cryptography.generateUuid();
      store.setItem('installationId', installationId);
      return installationId;
    },
    persistTheme() {
      const storedTheme = store.getItem('theme');
      setThemePreference(storedTheme === 'light' || storedTheme === 'dark' ? storedTheme : 'system');
      return useAppearanceStore.subscribe(({themePreference}) => store.setItem('theme', themePreference));
    },
  };
}
