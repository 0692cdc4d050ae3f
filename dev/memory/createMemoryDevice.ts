import {createElement, useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import type {DateTimePickerProps, NativeServices, PdfViewProps} from '../../src/types/nativeServices';
import {webCryptography} from '../standIns/cryptography';
import {createStandInFileStore, type Bytes} from '../standIns/fileStore';
import {createStandInFileTransfer} from '../standIns/fileTransfer';
import {createStandInKeyValueStorage, createStandInSecureStore} from '../standIns/storage';

/** In-memory stand-ins, with the state that a test inspects. A test changes other behaviour with `jest.spyOn`. */
export interface MemoryDevice {
  nativeServices: NativeServices;
  keychain: Map<string, string>;
  storedValues: Map<string, string>;
  files: Map<string, Bytes>;
  toastMessages: string[];
  /** Sets the file that the picker returns. */
  setPickedFile(name: string, content: string | Uint8Array): void;
  setConnected(isConnected: boolean): void;
  pressNotification(url: string): void;
}

function MemoryPdfView(props: PdfViewProps): ReactElement {
  const {onLoad} = props;
  useEffect(() => onLoad?.(1), [onLoad]);
  return createElement(View, {...props, testID: 'pdf-view'});
}

/** A test picks a value with `fireEvent(picker, 'confirm', date)`. */
function MemoryDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isVisible ? createElement(View, {...props, testID: 'date-time-picker'}) : null;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createMemoryDevice(): MemoryDevice {
  const keychain = new Map<string, string>();
  const storedValues = new Map<string, string>();
  const files = new Map<string, Bytes>();
  const fileStore = createStandInFileStore(files);
  const toastMessages: string[] = [];
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const pressListeners = new Set<(url: string) => void>();
  let pickedFile: {name: string; bytes: Bytes} | undefined;
  let isConnected = true;

  const nativeServices: NativeServices = {
    secureStore: createStandInSecureStore(keychain),
    keyValueStorage: createStandInKeyValueStorage(storedValues),
    biometrics: {
      getEnrolledType: async () => null,
      createGate: async () => 'success',
      unlockGate: async () => 'success',
      removeGate: async () => {},
    },
    fileStore,
    fileTransfer: createStandInFileTransfer(files),
    filePicker: {
      async pickFile() {
        if (!pickedFile) {
          return {status: 'cancelled'};
        }
        const path = `${fileStore.temporaryDirectory}/${crypto.randomUUID()}`;
        files.set(path, pickedFile.bytes);
        return {
          status: 'picked',
          file: {path, name: pickedFile.name, mimeType: 'application/octet-stream', sizeBytes: pickedFile.bytes.length},
        };
      },
      saveFile: async () => true,
    },
    shareSheet: {shareFile: async () => {}},
    authBrowser: {openAuthSession: async () => null},
    networkMonitor: {
      subscribe(listener) {
        listener(isConnected);
        return addListener(networkListeners, listener);
      },
    },
    localNotifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: async () => {},
      displayNotification: async () => {},
      cancelAllNotifications: async () => {},
      onPress: listener => addListener(pressListeners, listener),
      getInitialUrl: async () => null,
    },
    cryptography: webCryptography,
    clipboard: {copyText: () => {}},
    toast: {showMessage: message => void toastMessages.push(message)},
    deviceInformation: {platform: 'ios', model: 'Test phone', appVersion: '1.0.0'},
    PdfView: MemoryPdfView,
    DateTimePicker: MemoryDateTimePicker,
  };

  return {
    nativeServices,
    keychain,
    storedValues,
    files,
    toastMessages,
    setPickedFile(name, content) {
      pickedFile = {
        name,
        bytes: typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content),
      };
    },
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      networkListeners.forEach(listener => listener(isConnected));
    },
    pressNotification: url => pressListeners.forEach(listener => listener(url)),
  };
}
