import { expect, PREMIUM, scrollTo, test } from './support/app';

test('a fresh install shows the notice, then Day 1 at 0/14', async ({ app }) => {
  await app.restart();
  await expect(app.text(/not an infant or child meal plan/)).toBeVisible();
  await expect(app.text(/shape, size and texture.*choking/)).toBeVisible();
  await expect(app.text(/does not diagnose, treat, cure or prevent disease/)).toBeVisible();
  await app.button('I understand').click();

  await expect(app.heading('Day 1 · A gentle start')).toBeVisible();
  await expect(app.text('0/14')).toBeVisible();
  for (const meal of [/^Breakfast/, /^Lunch/, /^Dinner/]) {
    await expect(app.button(meal)).toBeInViewport({ ratio: 1 });
  }
  await app.restart();
  await expect(app.heading(/^Day 1/)).toBeVisible();
});

test('Day 3 is locked for a free user, and Unlock opens Premium', async ({ app }) => {
  await app.open('/overview');
  await app.button(/^Day 3, .*Locked/).click();
  await expect(app.text('Shakshuka with chickpeas')).toBeVisible();
  await expect(app.heading('Prep notes')).toHaveCount(0);
  await app.button('Unlock').click();
  await expect(app.button('Buy for $9.99')).toBeVisible();
});

test('a completed day is still completed after a restart', async ({ app }) => {
  await app.open('/today');
  await expect(app.button('Mark day complete')).toBeDisabled();
  await expect(app.text(/Mark at least one meal cooked/)).toBeVisible();
  await app.checkbox('Breakfast cooked').click();
  await app.button('Mark day complete').click();

  await app.restart();
  await expect(app.text('1/14')).toBeVisible();
  await app.tab('Overview').click();
  await expect(app.button(/^Day 1, .*Completed/)).toBeVisible();
});

test('200 g of oats for two is 300 g for three', async ({ app }) => {
  await app.open('/recipe/blueberry-oat-pancakes');
  await expect(app.button('200 g rolled oats')).toBeVisible();
  await app.button('Increase servings').click();
  await expect(app.button('300 g rolled oats')).toBeVisible();
  await expect(app.text(/^Grind 300\sg rolled oats/)).toBeVisible();
  await expect(app.text('Your shopping list is still for 2 people.')).toBeVisible();
});

test('a swap puts the replacement on the list and takes the original off', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 3000 });
  await app.open('/shopping', PREMIUM);
  await expect(app.checkbox(/^Feta/)).toBeVisible();

  await app.tab('Library').click();
  await app.button(/^Chickpea, cucumber/).click();
  await app.button('Swap').click();
  await app.radio(/goat cheese/).click();
  await app.button('Done').click();
  await app.button('Go back').click();
  await app.tab('Shopping').click();
  await expect(app.checkbox(/goat cheese/i)).toBeVisible();
  await expect(app.checkbox(/^Feta/)).toHaveCount(0);
});

test('checked items are still checked after a force-quit', async ({ app }) => {
  const items = [/^Baby spinach/, /^Cucumber/, /^Lemon/];
  await app.open('/shopping');
  for (const item of items) await app.checkbox(item).click();

  await app.restart();
  await expect(app.text(/^3 of \d+ checked/)).toBeVisible();
  await app.tab('Shopping').click();
  await expect(app.text(/^3 of \d+ checked/)).toBeVisible();
  for (const item of items) await expect(app.checkbox(item)).toBeChecked();
});

test('the Saved filter lists a saved recipe until it is unsaved', async ({ app }) => {
  await app.open('/library');
  await app.button(/^Red lentil dal/).click();
  await app.button('Save recipe').click();
  await app.button('Go back').click();
  await app.checkbox('Saved').click();
  await expect(app.text('1 recipe')).toBeVisible();
  await expect(app.button(/^Red lentil dal/)).toBeVisible();

  await app.button(/^Unsave Red lentil dal/).click();
  await expect(app.heading('Nothing saved yet')).toBeVisible();
  await expect(app.button(/^Red lentil dal/)).toHaveCount(0);
});

test('Cook Mode keeps its step through a rotation and a fold', async ({ app, page }) => {
  await app.open('/recipe/red-lentil-dal');
  await app.button('Cook').click();
  await app.button('Next').click();
  await app.button('Next').click();
  for (const [width, height] of [
    [844, 390],
    [840, 760],
    [280, 653],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(app.heading('Step 3 of 7')).toBeInViewport();
  }
});

test('with notifications denied, a reminder is saved off under a banner', async ({ app, page }) => {
  await app.open('/settings?notifications=denied', PREMIUM);
  await app.button(/^Reminders/).click();
  await app.button('Add reminder').click();
  await app.button('Save').click();
  await expect(page.getByRole('switch', { name: 'Meal, 6:00 PM' })).not.toBeChecked();
  await expect(app.text(/^Notifications are off for Sorrel/).first()).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
});

test('Restore unlocks Days 2–14 after a reinstall', async ({ app }) => {
  await app.restart('/?owned=1');
  await app.button('I understand').click();
  await app.tab('Overview').click();
  await expect(app.button(/Locked/)).toHaveCount(13);

  await app.tab('Settings').click();
  await app.button(/^Premium/).click();
  await app.button('Restore').click();
  await expect(app.text('Purchase restored.')).toBeVisible();
  await app.button('Continue').click();
  await app.tab('Overview').click();
  await expect(app.button(/Available/)).toHaveCount(14);
});

test('a buyer opens Day 5 with the store out of reach', async ({ app }) => {
  await app.open('/premium');
  await app.button('Buy for $9.99').click();
  await expect(app.text('Purchase complete.')).toBeVisible();

  await app.restart('/overview?store=offline');
  await app.button(/^Day 5, .*Available/).click();
  await app.button(/Huevos rancheros/).click();
  await expect(app.button('Cook')).toBeVisible();
});

test('new units are kept after a visit to the Library', async ({ app, page }) => {
  await app.open('/settings');
  await app.radio('US').click();
  await app.tab('Library').click();
  await app.tab('Settings').click();
  await expect(app.radio('US')).toBeChecked();

  await app.restart('/shopping');
  await expect(await scrollTo(page, app.checkbox(/^Baby spinach, .* oz$/))).toBeVisible();
});
