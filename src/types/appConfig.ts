export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
}
