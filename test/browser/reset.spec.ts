import days from '../../src/data/days.json';
import { expect, PREMIUM, test } from './support/app';
import { daysDone, reminder } from './support/records';

const at = (time) => new Date(`${time}-05:00`);

test('a new user goes from the notice to 14/14, and around again', async ({ app }) => {
  await app.restart();
  await app.button('I understand').click();
  for (const { number, theme } of days) {
    await expect(app.heading(`Day ${number} · ${theme}`)).toBeInViewport();
    if (number === 2) {
      await app.button('Unlock').click();
      await app.button('Buy for $9.99').click();
      await app.button('Continue').click();
    }
    await app.checkbox('Dinner cooked').click();
    await app.button('Mark day complete').click();
    await expect(app.text(`${number}/14`)).toBeVisible();
  }
  await expect(app.heading('You finished the reset')).toBeInViewport();

  await app.button('See saved recipes').click();
  await expect(app.checkbox('Saved')).toBeChecked();
  await app.tab('Today').click();
  await app.button('Start a fresh reset').click();
  await app.dialog.button('Reset progress').click();
  await expect(app.heading(/^Day 1 /)).toBeVisible();
  await expect(app.text('0/14')).toBeVisible();
});

for (const { number, mealIds } of days) {
  test(`every recipe of Day ${number} opens, scales and cooks to its last step`, async ({
    app,
  }) => {
    await app.open(`/day/${number}`, PREMIUM);
    for (const meal of Object.keys(mealIds)) {
      await app.button(new RegExp(`^${meal}`, 'i')).click();
      await app.button('Increase servings').click();
      await app.button('Cook').click();
      await expect(app.text('3 servings')).toBeVisible();
      while (await app.button('Next').isVisible()) await app.button('Next').click();
      await app.button('Mark meal cooked').click();
      await app.button('Go back').click();
      await expect(app.checkbox(new RegExp(`^${meal} cooked`, 'i'))).toBeChecked();
    }
  });
}

test('a start next Monday leaves Day 1 usable, and the date can be cleared', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(at('2027-01-07T12:00'));
  await app.open('/settings');
  await app.button('Start date, Not set').click();
  await page.getByLabel('Start date', { exact: true }).fill('2027-01-11');
  await expect(app.radio(/^Next Monday/)).toBeChecked();

  await app.restart();
  await expect(app.text('Starts Monday.')).toBeVisible();
  await expect(app.checkbox('Breakfast cooked')).toBeEnabled();
  await app.tab('Settings').click();
  await app.button('Start date, Mon, Jan 11').click();
  await app.radio(/^No start date/).click();
  await app.button('Done').click();
  await expect(app.button('Start date, Not set')).toBeVisible();
});

test('someone who is behind continues from the first open day', async ({ app, page }) => {
  await page.clock.setFixedTime(at('2027-01-17T12:00'));
  await app.open('/today', {
    ...PREMIUM,
    progress: daysDone(4),
    preferences: { startDate: '2027-01-11' },
  });
  await expect(app.heading(/^Day 7 /)).toBeVisible();
  await app.button('Continue from Day 5').click();
  await expect(app.heading(/^Day 5 /)).toBeVisible();
  await app.tab('Settings').click();
  await expect(app.button('Start date, Wed, Jan 13')).toBeVisible();
});

test('midnight moves Today on, but not the list in use', async ({ app, page }) => {
  await page.clock.install({ time: at('2027-01-11T23:55') });
  await app.open('/today', { ...PREMIUM, preferences: { startDate: '2027-01-11' } });
  await app.tab('Shopping').click();
  await app.checkbox(/^Blueberries/).click();

  await page.clock.fastForward('10:00');
  await app.checkbox(/^Cucumber/).click();
  await expect(app.text('2 of 28 checked')).toBeVisible();
  await app.tab('Today').click();
  await expect(app.heading(/^Day 2 /)).toBeVisible();
  await app.tab('Shopping').click();
  await expect(app.radio('Day 2')).toBeChecked();
});

test('a completed day keeps one meal until its completion is undone', async ({ app }) => {
  await app.open('/today');
  await app.checkbox('Lunch cooked').click();
  await app.button('Mark day complete').click();
  await app.button(/^Day 1 completed/).click();
  await app.checkbox('Lunch cooked').click();
  await expect(app.text(/keeps one cooked meal/)).toBeInViewport();
  await expect(app.checkbox('Lunch cooked')).toBeChecked();

  await app.button('Undo complete').click();
  await app.checkbox('Lunch cooked').click();
  await expect(app.button('Mark day complete')).toBeDisabled();
});

test('Reset progress warns about swaps, then offers to start again today', async ({ app }) => {
  await app.open('/settings', {
    ...PREMIUM,
    progress: daysDone(3),
    swaps: [{ recipeId: 'red-lentil-dal', ingredientId: 'spinach', replacementId: 'kale' }],
    preferences: { startDate: '2020-01-01' },
  });
  await app.button('Reset progress').click();
  await expect(app.dialog.text(/original ingredients come back.*allergens/)).toBeVisible();
  await app.dialog.button('Reset progress').click();
  await app.dialog.button('Start again today').click();
  await app.tab('Today').click();
  await expect(app.heading(/^Day 1 /)).toBeVisible();
  await expect(app.text('0/14')).toBeVisible();
});

test('the finish offers to switch reminders off', async ({ app, page }) => {
  await app.open('/today', {
    ...PREMIUM,
    progress: daysDone(14),
    reminders: [reminder('a', { enabled: true })],
  });
  await app.button('Switch reminders off').click();
  await app.restart('/reminders');
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a chosen theme overrides the system’s, also after a restart', async ({ app, page }) => {
  const [ink, bone] = ['rgb(54, 20, 22)', 'rgb(243, 239, 227)'];
  await app.open('/settings');
  await expect(app.heading('Settings')).toHaveCSS('color', ink);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.heading('Settings')).toHaveCSS('color', bone);
  await app.radio('Light').click();
  await app.restart('/library');
  await expect(app.heading('Library')).toHaveCSS('color', ink);
});
