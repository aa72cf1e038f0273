export interface AppLifecycle {
  isForeground: () => boolean;
  /** Calls `listener` on every move to or from the foreground. Returns a function that unsubscribes. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
