import type {NativeServices} from '../types/nativeServices';
import {authBrowser} from './authBrowser';
import {biometrics} from './biometrics';
import {clipboard} from './clipboard';
import {cryptography} from './cryptography';
import DateTimePicker from './DateTimePicker';
import {deviceInformation} from './deviceInformation';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {fileTransfer} from './fileTransfer';
import {keyValueStorage} from './keyValueStorage';
import {localNotifications} from './localNotifications';
import {networkMonitor} from './networkMonitor';
import PdfView from './PdfView';
import {secureStore} from './secureStore';
import {shareSheet} from './shareSheet';
import {toast} from './toast';

export const nativeServices: NativeServices = {
  secureStore,
  biometrics,
  keyValueStorage,
  fileStore,
  fileTransfer,
  filePicker,
  shareSheet,
  authBrowser,
  networkMonitor,
  localNotifications,
  cryptography,
  clipboard,
  toast,
  deviceInformation,
  PdfView,
  DateTimePicker,
};
