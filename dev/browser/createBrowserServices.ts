import {version} from '../../package.json';
import type {NativeServices, NetworkMonitor} from '../../src/types/nativeServices';
import {webCryptography} from '../standIns/cryptography';
import {createStandInFileStore} from '../standIns/fileStore';
import {createStandInFileTransfer} from '../standIns/fileTransfer';
import {createStandInKeyValueStorage, createStandInSecureStore} from '../standIns/storage';
import {browserAuthBrowser} from './authBrowser';
import {browserBiometrics} from './biometrics';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import BrowserPdfView from './BrowserPdfView';
import {browserFiles, browserStrings} from './contents';
import {createBrowserFilePicker} from './filePicker';
import {browserLocalNotifications} from './localNotifications';

const TOAST_DURATION_MS = 2500;

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), {signal: controller.signal});
    window.addEventListener('offline', () => listener(false), {signal: controller.signal});
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function showToastMessage(message: string): void {
  const toast = Object.assign(document.createElement('div'), {
    className: 'preview-toast',
    role: 'status',
    textContent: message,
  });
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

export function createBrowserServices(): NativeServices {
  const fileStore = createStandInFileStore(browserFiles);
  const filePicker = createBrowserFilePicker(fileStore);
  return {
    secureStore: createStandInSecureStore(browserStrings),
    keyValueStorage: createStandInKeyValueStorage(browserStrings),
    biometrics: browserBiometrics,
    fileStore,
    fileTransfer: createStandInFileTransfer(browserFiles),
    filePicker,
    shareSheet: {shareFile: async file => void (await filePicker.saveFile(file))},
    authBrowser: browserAuthBrowser,
    networkMonitor,
    localNotifications: browserLocalNotifications,
    cryptography: webCryptography,
    clipboard: {copyText: text => void navigator.clipboard.writeText(text)},
    toast: {showMessage: showToastMessage},
    deviceInformation: {platform: 'web', model: 'Browser preview', appVersion: version},
    PdfView: BrowserPdfView,
    DateTimePicker: BrowserDateTimePicker,
  };
}
