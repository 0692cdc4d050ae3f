import {Platform} from 'react-native';
import {getModel, getVersion} from 'react-native-device-info';
import type {DeviceInformation} from '../types/nativeServices';

export const deviceInformation: DeviceInformation = {
  platform: Platform.OS,
  model: getModel(),
  appVersion: getVersion(),
};
