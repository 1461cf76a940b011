import type { Dish } from '../dish';
import { basil } from '../foods/basil';
import { pepperStrip } from '../foods/bell-pepper';
import { brownRice } from '../foods/brown-rice';
import { chiliFlake } from '../foods/chili';
import { greenBean } from '../foods/green-bean';
import { glazedTempeh } from '../foods/tempeh';
import { bed } from '../layers/bed';
import { mound } from '../layers/masses';
import { matte } from '../layers/matte';
import { heap, mixture, scatter, slump, tinted } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { bleed } from '../layers/stains';
import { disc, inset, oval, ragged } from '../layout/regions';
import { chopsticks } from '../props/chopsticks';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [512, 505];
const vessel = bowl(center, 432, 'charcoal', { height: 80, well: 0.65 });
const rice = ragged(disc([506, 500], 368), 14, 90);
const stirFry = oval([525, 518], [280, 235], -40);
const glaze = sauce(0x5c2c0e, 0x80441a, { gloss: 0.9 });
const vegetables = mixture(
  [tinted(greenBean(170, 0.78), 0xfff4d0), 5],
  [matte(tinted(pepperStrip, 0xf0e0c8)), 3],
);

export default {
  ground: 'blush',
  cloth: linen([900, 130], -40, { stripe: 'slate' }),
  vessel,
  food: {
    rice: [bed(brownRice, rice, { color: 0xcfb080, count: 5200, dome: 20 })],
    vegetables: [
      bleed(0xd8a060, stirFry.center, 340),
      mound(glaze, ragged(inset(stirFry, 20), 16), { thickness: 4, lumps: 1 }),
      heap(vegetables, stirFry, [58, 26], { settle: 6, sink: 10, tumble: 0.15 }),
      slump(inset(stirFry, -80), 95, 0.5),
    ],
    tempeh: [
      scatter(glazedTempeh, inset(stirFry, 20), 14, {
        evenness: 40,
        sink: 4,
        contact: 0.85,
        tumble: 0.25,
        follow: 0.4,
      }),
      scatter(vegetables, stirFry, 5, { evenness: 12, settle: 8, sink: 12 }),
    ],
    garnish: [
      scatter(basil, inset(stirFry, 40), 3, { evenness: 12 }),
      scatter(chiliFlake, inset(stirFry, -50), 70),
    ],
  },
  props: [
    sideDish([95, 100], 112, 'cream', (middle) => [
      scatter(basil, inset(middle, 36), 6, { evenness: 5 }),
    ]),
    chopsticks([40, 690], 42),
  ],
} satisfies Dish;
