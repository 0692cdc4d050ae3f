import '../global.css';
import './preview.css';
import {useEffect, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {useTheme} from '../src/hooks/useTheme';
import {useAppearanceStore} from '../src/stores/useAppearanceStore';
import {createBrowserServices} from './browser/createBrowserServices';

const nativeServices = createBrowserServices();
const config = {serverUrl: window.location.origin};

function PreviewRoot(): ReactElement {
  const {isDark} = useTheme();
  const themePreference = useAppearanceStore(state => state.themePreference);
  // In a browser NativeWind sets this class for an explicit choice only, not for the system's scheme.
  useEffect(() => void document.documentElement.classList.toggle('dark', isDark), [isDark, themePreference]);
  return <App nativeServices={nativeServices} config={config} />;
}

// A browser fetches a font at its first use, which fails offline. On a phone the fonts are part of the app.
document.fonts.forEach(font => font.load());

createRoot(document.getElementById('root')!).render(<PreviewRoot />);
