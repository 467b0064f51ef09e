export interface BackgroundTask {
  /** Must be called at module scope: the system can start the bundle without mounting React. */
  defineHandler: (handler: () => Promise<void>) => void;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}
