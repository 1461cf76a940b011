import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { VIEWS } from './support/views';

const SIZES = [
  [280, 653],
  [844, 390],
  [840, 760],
  [1280, 800],
  [390, 844],
];
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, open] of Object.entries(VIEWS)) {
  for (const fontScale of [1, 2]) {
    test(`${name} fits every window at ${fontScale}x text`, async ({ app, page }) => {
      await open(app, `fontScale=${fontScale}`, page);
      for (const [width, height] of SIZES) {
        await page.setViewportSize({ width, height });
        await page.evaluate(
          () => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 50))),
        );
        await expect.soft
          .poll(() => page.evaluate(layoutFaults), { message: `${width}×${height}`, timeout: 3000 })
          .toEqual([]);
      }
    });
  }

  test(`${name} meets WCAG 2.2 AA in light and dark`, async ({ app, page }) => {
    await open(app, '', page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_22_AA)
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
      expect(found, colorScheme).toEqual([]);
    }
  });
}
