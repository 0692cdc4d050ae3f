import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Notification} from '../api/generated';
import type {FilePicker, FileStore, FileTransfer, ShareSheet} from './nativeFiles';

export type Unsubscribe = () => void;

/** The keychain. Items stay on this device and need no biometric prompt. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BiometricType = 'face' | 'fingerprint' | 'iris';

/** `failure` includes a cancelled prompt. `unavailable` means that the gated item or the enrolment no longer exists. */
export type BiometricResult = 'success' | 'failure' | 'lockout' | 'unavailable';

/** A keychain item, the gate, that the OS releases only after a biometric prompt. */
export interface Biometrics {
  getEnrolledType(): Promise<BiometricType | null>;
  createGate(promptTitle: string): Promise<BiometricResult>;
  unlockGate(promptTitle: string): Promise<BiometricResult>;
  removeGate(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}

export interface KeyValueStorage {
  /** `encryptionKey` is 32 ASCII characters. Without it the store is not encrypted. */
  openStore(storeId: string, encryptionKey?: string): KeyValueStore;
  /** Deletes the store's files. An instance that was opened earlier must not be used afterwards. */
  deleteStore(storeId: string): void;
}

export interface AuthBrowser {
  /** Resolves with the URL under `redirectUrl` that ended the session, or null when the user closes the browser. */
  openAuthSession(authorizationUrl: string, redirectUrl: string): Promise<string | null>;
}

export interface NetworkMonitor {
  /** Reports whether a network interface is up, at once and on each change. It says nothing about the server. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The `portico://` link that a press opens. */
  url: string;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  onPress(listener: (url: string) => void): Unsubscribe;
  /** The `url` of the notification whose press launched the app. */
  getInitialUrl(): Promise<string | null>;
}

/** Delivers the server's notifications to this device. */
export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (notification: Notification) => void): Unsubscribe;
}

export interface Cryptography {
  generateUuid(): string;
  generateRandomBytes(byteCount: number): Uint8Array;
  computeSha256(text: string): Promise<Uint8Array>;
  /** AES-256-GCM with a 12-byte `nonce`. The 16-byte tag follows the ciphertext. */
  encryptBytes(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the tag does not match. */
  decryptBytes(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Toast {
  showMessage(message: string): void;
}

export interface DeviceInformation {
  platform: string;
  model: string;
  appVersion: string;
}

export interface PdfViewProps {
  /** A path in the FileStore. */
  path: string;
  password?: string;
  /** Shows the first page only, without scrolling or zoom. */
  isThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad?: (pageCount: number) => void;
  onPageChange?: (pageNumber: number) => void;
  onError?: (reason: 'password_required' | 'unreadable') => void;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  isDarkMode: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface NativeServices {
  secureStore: SecureStore;
  biometrics: Biometrics;
  keyValueStorage: KeyValueStorage;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  authBrowser: AuthBrowser;
  networkMonitor: NetworkMonitor;
  localNotifications: LocalNotifications;
  /** Defaults to the gateway that the socket feeds. */
  pushGateway?: PushGateway;
  cryptography: Cryptography;
  clipboard: Clipboard;
  toast: Toast;
  deviceInformation: DeviceInformation;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
