import { expect, PREMIUM, test } from './support/app';

test('a locked tool opens Premium, and a purchase leads back to it', async ({ app }) => {
  await app.open('/recipe/red-lentil-dal?store=success');
  await app.button('Swap, locked').click();
  await app.button('Buy for $9.99').click();
  await expect(app.text('Purchase complete.')).toBeVisible();
  await app.button('Continue').click();
  await app.button('Swap').click();
  await expect(app.radio(/quinoa/)).toBeVisible();
});

for (const [store, message] of [
  ['cancelled', 'Purchase cancelled.'],
  ['pending', 'Purchase pending.'],
  ['failed', 'The purchase failed.'],
]) {
  test(`a ${store} purchase says so and leaves the day locked`, async ({ app }) => {
    await app.open(`/day/2?store=${store}`);
    await app.button('Unlock').click();
    await app.button('Buy for $9.99').click();
    await expect(app.text(message)).toBeInViewport();
    await expect(app.button('Buy for $9.99')).toBeEnabled();
    await app.button('Close').click();
    await expect(app.button('Unlock')).toBeVisible();
  });
}

test('offline there is no price, and Restore says the store is out of reach', async ({ app }) => {
  await app.open('/premium?store=offline&owned=1');
  await expect(app.text('The price is unavailable.')).toBeVisible();
  await expect(app.text(/\$/)).toHaveCount(0);
  await app.button('Restore').click();
  await expect(app.text('The store could not be reached.')).toBeVisible();
});

test('a slow purchase times out, then still unlocks on another screen', async ({ app, page }) => {
  await page.clock.install();
  await app.open('/day/2?store=slow');
  await app.button('Unlock').click();
  await app.button('Buy for $9.99').click();
  await expect(app.text('Waiting for the store.')).toBeVisible();
  await expect(app.button('Buy for $9.99')).toBeDisabled();

  await page.clock.fastForward('00:30');
  await expect(app.text('The store is taking too long.')).toBeVisible();
  await app.button('Close').click();
  await expect(app.button('Unlock')).toBeVisible();
  await page.clock.fastForward('00:15');
  await expect(app.checkbox('Breakfast cooked')).toBeVisible();
});

test('Restore with no purchase says there is nothing to restore', async ({ app }) => {
  await app.open('/premium');
  await app.button('Restore').click();
  await expect(app.text('Nothing to restore.')).toBeVisible();
});

test('a buyer is not offered the purchase again', async ({ app }) => {
  await app.open('/premium', PREMIUM);
  await expect(app.text('Already unlocked.')).toBeVisible();
  await expect(app.button(/^Buy/)).toHaveCount(0);
});

for (const [path, tool] of [
  ['/shopping', 'Days 1–3, locked'],
  ['/shopping', 'Choose days, locked'],
  ['/settings', 'Reminders, locked'],
]) {
  test(`"${tool}" opens Premium`, async ({ app }) => {
    await app.open(path);
    await app.button(tool).or(app.radio(tool)).click();
    await expect(app.heading('Cook the whole reset')).toBeVisible();
  });
}
