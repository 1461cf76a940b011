import { expect, test } from './support/app';

const SIX_PM = new Date('2027-01-07T18:00:00-05:00').getTime();
const minutesPastSix = (page, minutes) => page.clock.setFixedTime(SIX_PM + minutes * 60_000);

test('Day 1’s dinner is cooked for three, from the Library to the last step', async ({ app }) => {
  await app.open('/library');
  await app.button(/^Red lentil dal/).click();
  await app.button('Increase servings').click();
  await app.button('Cook').click();
  await expect(app.text('3 servings')).toBeVisible();
  await expect(app.text(/^1½\sonions$/)).toBeVisible();
  await expect(app.text('Onions, finely chopped')).toBeVisible();

  await app.button(/^Show ingredients/).click();
  await app.checkbox(/^195 g red lentils/).click();
  await app.closeSheet();
  await app.restart();
  await app.button(/^Resume at step 1/).click();
  await app.button(/^Show ingredients/).click();
  await expect(app.checkbox(/^195 g red lentils/)).toBeChecked();
  await app.closeSheet();

  for (let step = 1; step < 7; step += 1) await app.button('Next').click();
  await app.button('Mark meal cooked').click();
  await expect(app.text('Day 1 dinner marked cooked')).toBeInViewport();
  await expect(app.checkbox('Dinner cooked')).toBeChecked();
  await expect(app.button(/^Resume/)).toHaveCount(0);
});

test('two dishes keep their steps and timers across a reload and a rotation', async ({
  app,
  page,
}) => {
  await minutesPastSix(page, 0);
  await app.open('/recipe/red-lentil-dal/cook');
  await app.button('Next').click();
  await app.button('Next').click();
  await app.button('Start timer').click();
  await app.button('Leave Cook Mode').click();

  await minutesPastSix(page, 5);
  await app.button(/^Lunch/).click();
  await app.button('Cook').click();
  await app.button('Start timer').click();
  await app.button('Next').click();

  await minutesPastSix(page, 12);
  await app.restart();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.button('Dal 8:00')).toBeInViewport();
  await expect(app.button('Bulgur 3:00')).toBeInViewport();
  await app.button(/^Resume at step 2/).click();
  await expect(app.heading('Step 2 of 5')).toBeVisible();

  await minutesPastSix(page, 16);
  await expect(app.button('Bulgur Finished 1 min ago')).toBeVisible();
  await app.button('Dismiss Bulgur timer').click();
  await app.button('Dal 4:00').click();
  await expect(app.heading('Step 3 of 7')).toBeVisible();
  await expect(app.button(/^Bulgur/)).toHaveCount(0);
});

test('a timer pauses, takes another minute, and comes back from a cancel', async ({
  app,
  page,
}) => {
  await minutesPastSix(page, 0);
  await app.open('/recipe/red-lentil-dal/cook?notifications=denied');
  const reading = page.getByRole('timer');
  await app.button('Start timer').click();
  await expect(app.text(/keep Sorrel open/)).toBeVisible();

  await minutesPastSix(page, 2);
  await app.button('Pause timer').click();
  await minutesPastSix(page, 30);
  await app.button('+1 min').click();
  await expect(reading).toHaveText('4:00');
  await app.button('Resume timer').click();
  await minutesPastSix(page, 31);
  await expect(reading).toHaveText('3:00');

  await app.button('Cancel timer').click();
  await expect(reading).toHaveText('5:00');
  await minutesPastSix(page, 32);
  await app.button('Undo').click();
  await expect(reading).toHaveText('2:00');
});

test('a swipe turns the step either way', async ({ app, page }) => {
  const swipe = async (from, to) => {
    await page.mouse.move(from, 560);
    await page.mouse.down();
    await page.mouse.move(to, 560, { steps: 8 });
    await page.mouse.up();
  };
  await app.open('/recipe/red-lentil-dal/cook');
  await swipe(320, 80);
  await expect(app.heading('Step 2 of 7')).toBeVisible();
  await swipe(80, 320);
  await expect(app.heading('Step 1 of 7')).toBeVisible();
});

test('a dish under way offers Resume, and can be started over', async ({ app }) => {
  await app.open('/recipe/red-lentil-dal');
  await app.button('Cook').click();
  await app.button('Start timer').click();
  await app.button('Next').click();
  await app.button('Leave Cook Mode').click();
  await expect(app.button('Resume')).toBeVisible();

  await app.button('Start over').click();
  await app.dialog.button('Start over').click();
  await app.button('Cook').click();
  await expect(app.heading('Step 1 of 7')).toBeVisible();
  await expect(app.button('Start timer')).toBeVisible();
});

test('the Start over dialog stays open through a rotation', async ({ app, page }) => {
  await app.open('/recipe/red-lentil-dal');
  await app.button('Cook').click();
  await app.button('Leave Cook Mode').click();
  await app.button('Start over').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.heading('Ingredients')).toBeInViewport();
  await expect(app.dialog.heading('Start this dish over?')).toBeVisible();
});

test('a full-height sheet opens with its Close button in the viewport', async ({ app }) => {
  await app.open('/recipe/red-lentil-dal/cook');
  await app.button(/^Show ingredients/).click();
  // This row enters the viewport only at the end of the opening animation.
  await expect(app.checkbox(/baby spinach/)).toBeInViewport({ ratio: 1 });
  await expect(app.dialog.button('Close')).toBeInViewport({ ratio: 1 });
});
