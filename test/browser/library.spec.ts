import { expect, labelsInOrder, PREMIUM, scrollTo, test } from './support/app';

test('search forgives typos and regional names, and says which ingredient matched', async ({
  app,
  page,
}) => {
  await app.open('/library', PREMIUM);
  const search = page.getByRole('searchbox');
  const rows = () => labelsInOrder(app.button(/ min/));

  await search.pressSequentially('  NOODLES brocolli');
  await expect.poll(rows).toEqual([expect.stringMatching(/^Sesame tofu and broccoli noodles/)]);
  await search.fill('garbanzo');
  await expect(app.button(/^Chana masala.*With canned chickpeas/)).toBeVisible();
  await search.fill('chili');
  await expect.poll(async () => (await rows())[0]).toMatch(/^Three-bean chili/);
});

test('a search that a filter empties offers to drop the filter', async ({ app, page }) => {
  await app.open('/library', PREMIUM);
  await app.radio('Breakfast').click();
  await expect(app.text('14 recipes')).toBeVisible();
  await page.getByRole('searchbox').fill('risotto');
  await expect(app.heading('No recipes match')).toBeVisible();
  await app.button('Search without filters').click();
  await expect(app.button(/^Pea and lemon barley risotto/)).toBeVisible();
});

test('query, filter and scroll position are there on return', async ({ app, page }) => {
  await app.open('/library', PREMIUM);
  await page.getByRole('searchbox').fill('oil');
  await app.radio('Dinner').click();
  const row = await scrollTo(page, app.button(/^Three-bean chili/));
  await row.click({ trial: true });
  const place = await row.boundingBox();

  await row.click();
  await app.button('Go back').click();
  await app.tab('Today').click();
  await app.tab('Library').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await expect(page.getByRole('searchbox')).toHaveValue('oil');
  await expect(app.radio('Dinner')).toBeChecked();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('searchbox')).toHaveValue('oil');
});

test('the list renders the results after rapid typing and clearing', async ({ app, page }) => {
  await app.open('/library', PREMIUM);
  const searchInput = page.getByRole('searchbox');
  for (const query of ['lentil soup', 'zzzz', 'tofu']) {
    await searchInput.pressSequentially(query);
    await searchInput.clear();
  }
  await searchInput.pressSequentially('risotto');
  await expect(app.button(/^Pea and lemon barley risotto/)).toBeVisible();
});
