import { pressButton } from './fixtures';

export function getGoalCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}, \\d+%`) });
}

/** Fills the goal form, in the editor or in onboarding. `dueShortcut` is a chip such as "In 10 weeks". */
export async function fillGoalForm(page, title, target, dueShortcut?) {
  await page.getByRole('textbox', { name: 'Goal name' }).fill(title);
  await page.getByRole('textbox', { name: 'Focus time to reach it' }).fill(target);
  if (!dueShortcut) return;
  await pressButton(page, 'Due date, Optional');
  await pressButton(page, dueShortcut);
}
