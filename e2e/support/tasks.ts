import { expect } from '@playwright/test';

/** Locates the part of a task's row that opens the editor. */
export function getTaskButton(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Submits `line` in the open quick add sheet. */
export async function submitQuickAdd(page, line) {
  const field = page.getByRole('textbox', { name: 'New task' });
  await field.fill(line);
  await field.press('Enter');
  await expect(field).toHaveValue('');
}

export function closeSheet(page) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 8, y: 8 } });
}

/** Swipes a task's row by `offsetX` points: to the left when it is negative. */
export async function swipeTask(page, title, offsetX) {
  const { x, y } = await pressDownOnTask(page, title);
  await page.mouse.move(x + offsetX, y, { steps: 6 });
  await page.mouse.up();
}

/** Drags a task's row onto the row of `targetTitle`. */
export async function dragTask(page, title, targetTitle) {
  const getBox = (rowTitle) => getTaskButton(page, rowTitle).boundingBox();
  const { x, width } = await pressDownOnTask(page, title);
  // The row grows once the long press has activated the drag.
  await expect.poll(async () => (await getBox(title)).width).toBeGreaterThan(width);
  const targetBox = await getBox(targetTitle);
  await page.mouse.move(x, targetBox.y + targetBox.height / 2, { steps: 12 });
  await expect.poll(async () => (await getBox(targetTitle)).y).not.toBe(targetBox.y);
  await page.mouse.up();
}

async function pressDownOnTask(page, title) {
  const button = getTaskButton(page, title);
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.down();
  return { x: x + width / 2, y: y + height / 2, width };
}
