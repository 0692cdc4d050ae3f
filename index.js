import './global.css';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import buildSettings from './portico.config.json';
import {createAppConfig} from './src/config/createAppConfig';
import {listenForNotificationPresses} from './src/native/localNotifications';
import {nativeServices} from './src/native/nativeServices';

const config = createAppConfig(buildSettings, __DEV__ ? 'debug' : 'release');

function PhoneRoot() {
  return <App nativeServices={nativeServices} config={config} />;
}

listenForNotificationPresses();
AppRegistry.registerComponent(appName, () => PhoneRoot);
