import { expect } from '@playwright/test';

/** Sets fields of the stand-in for the system's notification centre, such as `permission`. */
export function setNotificationState(page, patch) {
  return page.evaluate((value) => window.preview.notifications.setState(value), patch);
}

/** Resolves to the first pending notification with `title`. */
export async function waitForPendingNotification(page, title) {
  const findNotification = () =>
    page.evaluate(
      (value) =>
        window.preview.notifications.getState().pending.find((pending) => pending.title === value),
      title,
    );
  await expect.poll(findNotification).toBeDefined();
  return findNotification();
}

/** Moves the device's clock to `instant`, which delivers the notifications that are due by then. */
export function setDeviceTime(page, instant) {
  return page.evaluate((timeMs) => {
    const deviceTimeMs = Date.now() + Number(localStorage.getItem('clockOffsetMs'));
    window.preview.skipTime((timeMs - deviceTimeMs) / 1_000);
  }, Date.parse(instant));
}
