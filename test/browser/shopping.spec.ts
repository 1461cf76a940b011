import { expect, labelsInOrder, PREMIUM, scrollTo, test } from './support/app';

async function addAPerson(app, page) {
  await (await scrollTo(page, app.button('For 2 people'))).click();
  await app.button('Increase servings').click();
  await app.closeSheet();
}

test('a check remembers how much was bought', async ({ app, page }) => {
  await app.open('/shopping');
  await app.checkbox('Baby spinach, 100 g').click();
  await addAPerson(app, page);
  const partial = app.checkbox('Baby spinach, 50 g more');
  await expect(partial).toBeChecked({ indeterminate: true });

  await partial.click();
  await expect(app.checkbox('Baby spinach, 150 g')).toBeChecked();
  await app.button('Undo').click();
  await expect(partial).toBeChecked({ indeterminate: true });
});

for (const width of [280, 360, 390]) {
  test(`no tick moves or resizes a row at ${width} points`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 4000 });
    await app.open('/shopping');
    const rows = page.getByRole('checkbox');
    const places = () =>
      rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().toJSON()));
    const tickAllAtOnce = async () => {
      const before = await places();
      await rows.evaluateAll((all) =>
        all.filter((row) => row.ariaChecked !== 'true').forEach((row) => row.click()),
      );
      await expect(app.text('That is everything for Day 1.')).toBeVisible();
      expect(await places()).toEqual(before);
    };

    await expect(rows).toHaveCount(28);
    await tickAllAtOnce();
    await addAPerson(app, page);
    await tickAllAtOnce();
    await app.restart();
    await expect(app.text('28 of 28 checked')).toBeVisible();
  });
}

test('a trip adds its days up, survives a restart, and agrees with Today', async ({ app }) => {
  await app.open('/today', PREMIUM);
  await app.button('Shop for Days 1–3').click();
  await app.button('About Baby spinach').click();
  await expect(app.dialog.text(/^Day 1 dinner/)).toBeVisible();
  await expect(app.dialog.text(/^Day 2 lunch/)).toBeVisible();
  await app.closeSheet();
  await app.checkbox(/^Baby spinach/).click();
  await app.checkbox(/^Avocado/).click();

  await app.restart('/shopping');
  await expect(app.radio('Days 1–3')).toBeChecked();
  await app.tab('Today').click();
  await app.button(/^Shopping 1 of 28 checked/).click();
  await expect(app.radio('Day 1')).toBeChecked();
  await expect(app.text('1 of 28 checked')).toBeVisible();
});

test('Clear checks names its days, clears only those, and can be undone', async ({ app, page }) => {
  await app.open('/shopping', PREMIUM);
  await app.checkbox(/^Blueberries/).click();
  await app.button('Choose days').click();
  await app.dialog.checkbox('Day 5').click();
  await app.dialog.checkbox('Day 4').click();
  await app.button('Show Days 4–5').click();
  await app.checkbox(/^Avocado/).click();

  await (await scrollTo(page, app.button('Clear checks'))).click();
  await expect(app.dialog.heading('Clear checks for Days 4–5?')).toBeVisible();
  await app.dialog.button('Clear checks').click();
  await expect(app.text(/^0 of \d+ checked/)).toBeVisible();
  await app.radio('Day 1').click();
  await expect(app.checkbox(/^Blueberries/)).toBeChecked();

  await app.button('Undo').click();
  await app.restart('/day/4');
  await expect(app.text(/^1 of \d+ checked/)).toBeVisible();
});

test('Hide checked removes a row after a pause, and Undo brings it back', async ({ app }) => {
  await app.open('/shopping');
  await app.button('Hide checked').click();
  const row = app.checkbox(/^Blueberries/);
  await row.click();
  await expect(row).toHaveCount(0);
  await app.button('Undo').click();
  await expect(row).not.toBeChecked();
});

test('the shopper’s own items are added, checked, repeated and deleted', async ({ app, page }) => {
  await app.open('/shopping');
  await app.button('Add your own item').click();
  const field = page.getByRole('textbox', { name: 'Add an item' });
  const add = async (text) => {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  };
  const own = () => labelsInOrder(app.checkbox(/caf|007/i));

  for (const text of ['  Café   beans ', '   ', '007']) await add(text);
  await expect.poll(own).toEqual(['Café beans', '007']);
  await expect(field).toBeFocused();
  await expect(field).toBeInViewport();

  await app.checkbox('Café beans').click();
  await expect(app.text('0 of 28 checked')).toBeVisible();
  await field.focus();
  await add('CAFE BEANS');
  await expect(app.checkbox('Café beans')).not.toBeChecked();

  await app.button('Delete Café beans').click();
  await expect.poll(own).toEqual(['007']);
  await app.button('Undo').click();
  await expect.poll(own).toEqual(['Café beans', '007']);

  await field.focus();
  await add('x'.repeat(81));
  await expect(page.getByRole('alert')).toContainText('80 or fewer');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(field).toHaveValue('x'.repeat(81));
});

test('sharing sends what is left to buy, by aisle', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/shopping', { ownItems: [{ id: 'coffee', text: 'Coffee', checked: false }] });
  await app.checkbox(/^Blueberries/).click();
  await app.button('Share what is left to buy').click();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain('Day 1, for 2 people\n\nProduce\n- Baby spinach: 100 g\n');
  expect(shared).toContain('Your items\n- Coffee');
  expect(shared).not.toContain('Blueberries');
});
