import { test as base, expect } from '@playwright/test';

export { expect };

/** The one warning a library gives that the app cannot prevent: it comes from the progress ring. */
const LIBRARY_WARNING = /createAnimatedPropAdapter/;

const PAST_THE_NOTICE = {
  servings: 2,
  units: 'metric',
  theme: 'system',
  hideChecked: false,
  noticeAcceptedAt: '2027-01-01T12:00:00.000Z',
};

export const PREMIUM = { entitlement: { premium: true, productId: 'sorrel.premium' } };

/** Finds things as a user does: by role and name, among what is on the screen. */
function finders(scope) {
  const byRole = (role) => (name) => scope.getByRole(role, { name, exact: true });
  return {
    button: byRole('button'),
    checkbox: byRole('checkbox'),
    radio: byRole('radio'),
    heading: byRole('heading'),
    tab: byRole('tab'),
    text: (text) => scope.getByText(text, { exact: true }).filter({ visible: true }),
  };
}

function drive(page) {
  const drawn = () => page.getByRole('heading').first().waitFor();
  return {
    ...finders(page),
    dialog: finders(page.getByRole('dialog')),
    /** Opens the app as a returning user who has these records stored. */
    async open(path, records = {}) {
      const stored = { ...records, preferences: { ...PAST_THE_NOTICE, ...records.preferences } };
      await page.addInitScript((all) => {
        if (localStorage.length > 0) return;
        for (const [name, data] of Object.entries(all)) {
          localStorage.setItem(`sorrel.${name}`, JSON.stringify({ version: 1, data }));
        }
      }, stored);
      await page.goto(path);
      await drawn();
    },
    /** A force-quit and a new launch. */
    async restart(path = '/') {
      await page.goto(path);
      await drawn();
    },
    async closeSheet() {
      await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
  };
}

/** Every test fails on a request that leaves the app's own address, and on console noise. */
export const test = base.extend({
  async app({ page, context, baseURL }, run) {
    const faults = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      const noisy = ['error', 'warning'].includes(message.type());
      if (noisy && !LIBRARY_WARNING.test(message.text())) faults.push(message.text());
    });
    await run(drive(page));
    expect(faults).toEqual([]);
  },
});

/** Scrolls a recycling list from its top until it has drawn the target, and brings that into view. */
export async function scrollTo(page, target) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, -100_000);
  await expect(async () => {
    if ((await target.count()) === 0) await page.mouse.wheel(0, height / 2);
    await target.scrollIntoViewIfNeeded({ timeout: 250 });
    await expect(target).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return target;
}

/** The labels of a list's rows from top to bottom, which is not their order in the page. */
export function labelsInOrder(rows) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.ariaLabel),
  );
}
