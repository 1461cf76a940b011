import { expect, PREMIUM, test } from './support/app';

test('a swap changes the list, steps, timer and nutrition, and can be undone', async ({
  app,
  page,
}) => {
  await app.open('/recipe/red-lentil-dal', PREMIUM);
  const energy = app.text('kcal').locator('..');
  const before = await energy.textContent();
  await expect(app.text(/leftover rice/)).toBeVisible();

  await app.button('Swap basmati rice').click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await app.radio(/^120 g quinoa/).click();
  await app.closeSheet();
  await expect(app.button(/^120 g quinoa.*Swapped from basmati rice/)).toBeVisible();
  await expect(app.text('13 min')).toBeVisible();
  await expect(app.text(/\brice\b/)).toHaveText(['Swapped from basmati rice']);
  await expect(energy).not.toHaveText(before);

  await app.button('Swap basmati rice').click();
  await app.radio(/Original/).click();
  await app.closeSheet();
  await expect(energy).toHaveText(before);
});

test('a swap brings its own allergens, and can go to the other recipes that allow it', async ({
  app,
}) => {
  await app.open('/recipe/blueberry-oat-pancakes', PREMIUM);
  await expect(app.text(/^Contains/).first()).not.toContainText('soy');
  await app.button('Swap milk').click();
  await app.radio(/soy milk.*contains soy/).click();
  await app.checkbox(/^Also swap in \d+ other recipes/).click();
  await app.closeSheet();
  await expect(app.text(/^Contains milk, egg, soy/).first()).toBeVisible();

  await app.restart('/recipe/banana-walnut-porridge');
  await expect(app.text('Swapped from milk')).toBeVisible();
});

test('a sheet holds the focus, and closes with Escape and with Back', async ({ app, page }) => {
  await app.open('/library', PREMIUM);
  await app.button(/^Red lentil dal/).click();
  await app.button('Swap').click();
  const sheet = page.getByRole('dialog');
  await expect(app.dialog.button('Done')).toBeInViewport();
  for (let presses = 0; presses < 10; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);

  await app.button('Swap').click();
  await page.goBack();
  await expect(sheet).toHaveCount(0);
});

test('an ingredient opens its guide, which leads to the recipes that use it', async ({ app }) => {
  await app.open('/recipe/red-lentil-dal', PREMIUM);
  await app.button(/red lentils/).click();
  await expect(app.heading('Red lentils')).toBeVisible();
  await expect(app.text('358')).toBeVisible();
  await expect(app.text(/USDA SR28 16144/)).toBeVisible();
  await app.button(/^Spiced carrot and lentil soup/).click();
  await expect(app.heading('Spiced carrot and lentil soup')).toBeVisible();
});

test('a figure that USDA lacks reads "Not available"', async ({ app }) => {
  await app.open('/ingredient/tempeh');
  await expect(app.text('Fiber').locator('..')).toContainText('Not available');
});
