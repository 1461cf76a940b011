import { expect, PREMIUM, test } from './support/app';
import { reminder } from './support/records';

test('a reminder is added from a suggestion, edited, switched and deleted', async ({
  app,
  page,
}) => {
  await app.open('/reminders', PREMIUM);
  await app.button('A shopping reminder').click();
  await app.button('Save').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await app.button('Edit Go shopping, 10:00 AM, Shopping · Wed, Sun').click();
  await page.getByLabel('Time', { exact: true }).fill('16:45');
  await page.getByRole('textbox', { name: 'Label' }).fill('  Marché  run ');
  await app.checkbox('Wednesday').click();
  await app.checkbox('Saturday').click();
  await app.button('Save').click();
  await page.getByRole('switch').click();

  await app.restart('/reminders');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await app.button('Edit Marché run, 4:45 PM, Shopping · weekends').click();
  await app.button('Delete reminder').click();
  await expect(app.heading('No reminders yet')).toBeVisible();
});

test('errors sit by their fields, and a draft outlasts a rotation and a slip', async ({
  app,
  page,
}) => {
  await app.open('/reminders', { ...PREMIUM, reminders: [reminder('a', { weekdays: [1] })] });
  await app.button(/^Edit Start dinner/).click();
  const label = page.getByRole('textbox', { name: 'Label' });
  await label.fill('x'.repeat(41));
  await app.checkbox('Monday').click();
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText([/at least one day/, /40 characters/]);

  await page.setViewportSize({ width: 844, height: 390 });
  await app.button('Go back').click();
  await app.dialog.button('Keep editing').click();
  await expect(label).toHaveValue('x'.repeat(41));

  await app.button('Go back').click();
  await app.dialog.button('Discard').click();
  await expect(app.button('Edit Start dinner, 6:00 PM, Meal · Mon')).toBeVisible();
});

test('the focused label input stays visible when the viewport shrinks', async ({ app, page }) => {
  await app.open('/reminders/edit', PREMIUM);
  const labelInput = page.getByRole('textbox', { name: 'Label' });
  await labelInput.click();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(labelInput).toBeInViewport({ ratio: 1 });
});
