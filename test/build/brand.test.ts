import path from 'node:path';
import sharp from 'sharp';

const open = (name) => sharp(path.join(__dirname, '../../assets/brand', `${name}.png`));

/** Each visible pixel's color, and the width of the centered circle that reaches it, out of 1. */
async function visiblePixels(name) {
  const { data, info } = await open(name).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let index = 0; index < data.length / 4; index += 1) {
    if (data[index * 4 + 3] === 0) continue;
    const x = (index % info.width) / info.width;
    const y = Math.floor(index / info.width) / info.height;
    pixels.push({
      color: data.toString('hex', index * 4, index * 4 + 3),
      reach: 2 * Math.hypot(x - 0.5, y - 0.5),
    });
  }
  return pixels;
}

test('the app icon is 1024 px with no transparency, as the App Store requires', async () => {
  expect(await open('icon').metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each(['adaptive-icon', 'monochrome-icon'])('no launcher crops the %s', async (name) => {
  const pixels = await visiblePixels(name);
  expect(pixels.length).toBeGreaterThan(0);
  expect(pixels.filter(({ reach }) => reach > 66 / 108)).toHaveLength(0);
});

test('the notification icon is white on nothing, so that Android can tint it', async () => {
  const pixels = await visiblePixels('notification-icon');
  expect(new Set(pixels.map(({ color }) => color))).toEqual(new Set(['ffffff']));
  expect((await open('notification-icon').stats()).isOpaque).toBe(false);
});
