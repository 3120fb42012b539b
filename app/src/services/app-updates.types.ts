export interface AppUpdates {
  /**
   * Keeps the app's own files on the device. `onReady` gets the function that restarts it, once a
   * newer version has been fetched whole.
   */
  watch: (onReady: (restart: () => void) => void) => void;
}
