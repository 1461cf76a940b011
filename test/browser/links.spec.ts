import shakshuka from '../../src/data/recipes/chickpea-shakshuka.json';
import { expect, test } from './support/app';

test('no link gets past the notice', async ({ app }) => {
  for (const path of ['/shopping', '/recipe/red-lentil-dal/cook', '/premium', '/nowhere']) {
    await app.restart(path);
    await expect(app.button('I understand')).toBeVisible();
    await expect(app.tab('Today')).toHaveCount(0);
  }
});

test('no link lets a free user read or cook a locked recipe', async ({ app, page }) => {
  const { id, title, intro } = shakshuka;
  const timers = [{ state: 'paused', step: 1, name: 'Peppers', remainingMs: 5000 }];
  await app.open('/today', {
    cooking: [{ recipeId: id, step: 2, servings: 2, gathered: [], timers, touchedAt: Date.now() }],
    preferences: { shoppingRange: { first: 3, last: 3, chosenOn: 1 } },
  });
  await expect(app.button(/Resume|Peppers/)).toHaveCount(0);
  await app.tab('Shopping').click();
  await expect(app.radio('Day 1')).toBeChecked();

  for (const path of [`/recipe/${id}`, `/recipe/${id}/cook`, `/recipe/${id}/cook?step=2`]) {
    await app.restart(path);
    await expect(app.heading(title)).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['', 'Unlock']);
    await expect(page.locator('body')).not.toContainText(intro);
    await expect(page.locator('body')).not.toContainText(/Step \d|paprika/i);
  }

  await app.restart('/ingredient/smoked-paprika');
  await expect(app.heading(/locked recipes$/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(title);
});

test('a link to reminders shows their lock and does not open Premium', async ({ app }) => {
  await app.open('/reminders');
  await expect(app.heading('Reminders are locked')).toBeVisible();
  await app.restart('/reminders/edit');
  await expect(app.heading('Reminders are locked')).toBeVisible();
});

test('an unknown link lands on Today', async ({ app }) => {
  await app.open('/today');
  for (const path of [
    '/nowhere',
    '/day/15',
    '/day/x',
    '/recipe/toast',
    '/ingredient/ham',
    '/welcome',
  ]) {
    await app.restart(path);
    await expect(app.tab('Today')).toHaveAttribute('aria-selected', 'true');
  }
});

test('Back from a linked screen has somewhere to go', async ({ app }) => {
  await app.open('/ingredient/red-lentils');
  await app.button('Go back').click();
  await expect(app.heading(/^Day 1 /)).toBeVisible();
});
