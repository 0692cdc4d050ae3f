// Makes the development server and its identity providers reachable as localhost on each emulator and USB device.
import {adb, getAdbPath, tryRunAdbReverse} from '@react-native-community/cli-platform-android';
import buildSettings from '../portico.config.json';
import {runScript} from './runScript';

runScript(() => {
  const {hostname, port} = new URL(buildSettings.debugServerUrl);
  if (!['localhost', '127.0.0.1'].includes(hostname)) {
    return;
  }
  const deviceIds = adb.getDevices(getAdbPath());
  if (deviceIds.length === 0) {
    throw new Error('adb lists no device. Start an emulator, or connect a phone with USB debugging on.');
  }
  const serverPort = Number(port);
  for (const deviceId of deviceIds) {
    for (const forwardedPort of [serverPort, serverPort + 1, serverPort + 2]) {
      tryRunAdbReverse(forwardedPort, deviceId);
    }
  }
});
