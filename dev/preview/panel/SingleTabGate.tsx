import { useEffect, useState, type ReactNode } from 'react';

const LOCK_NAME = 'preview-storage';

/** Renders `children` in one tab of an origin at a time, because that tab locks SQLite's files. */
export function SingleTabGate({ children }: { children: ReactNode }) {
  if (useStorageLock()) return children;

  // Each origin has storage of its own.
  const secondDeviceUrl = new URL(window.location.origin);
  secondDeviceUrl.hostname = secondDeviceUrl.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return (
    <main className="notice">
      <h1>The preview is open in another tab</h1>
      <p>Close that tab, and this one starts by itself.</p>
      <p>
        For a second device, open <a href={secondDeviceUrl.href}>{secondDeviceUrl.host}</a> or a
        private window.
      </p>
    </main>
  );
}

/** Waits for the lock and holds it until unmount. Returns whether this tab holds it. */
function useStorageLock(): boolean {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => {
    let releaseLock = () => {};
    const released = new Promise<void>((resolve) => (releaseLock = resolve));
    void navigator.locks.request(LOCK_NAME, () => {
      setHasLock(true);
      return released;
    });
    return releaseLock;
  }, []);
  return hasLock;
}
