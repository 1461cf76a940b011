import type { Dish } from '../dish';
import { carrotRibbon } from '../foods/carrot-ribbon';
import { cilantro } from '../foods/cilantro';
import { cucumberChunk } from '../foods/cucumber-chunk';
import { edamame } from '../foods/edamame';
import { scallion } from '../foods/scallion';
import { sesame } from '../foods/sesame';
import { snapPea } from '../foods/snap-pea';
import { soba } from '../foods/soba';
import { bed } from '../layers/bed';
import { pool } from '../layers/masses';
import { nest } from '../layers/nest';
import { resized, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, inset } from '../layout/regions';
import { chopsticks } from '../props/chopsticks';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [520, 512];
const vessel = bowl(center, 420, 'cobalt');
const salad = disc(center, 290);
const tuckedIn = { evenness: 14, sink: 6, contact: 0.6, tumble: 0.15, follow: 0.5 };

export default {
  ground: 'blush',
  cloth: linen([920, 860], 42, { stripe: 'navy' }),
  vessel,
  food: {
    noodles: [
      pool(sauce(0x4c3420, 0x5c4028), disc(center, 380), { level: 44, dome: 16 }),
      nest(soba, center, 404),
      slump(vessel.inside, 100, 0.6),
    ],
    vegetables: [
      scatter(resized(cucumberChunk, 1.1), inset(salad, -14), 13, { ...tuckedIn, tumble: 0.5 }),
      scatter(resized(carrotRibbon, 1.15), inset(salad, 16), 10, {
        ...tuckedIn,
        sink: -4,
        contact: 0.85,
      }),
      scatter(snapPea, inset(salad, 20), 7, { ...tuckedIn, contact: 0.95 }),
      scatter(edamame, inset(salad, -30), 40, { evenness: 3, settle: 8, sink: 10 }),
    ],
    garnish: [
      scatter(scallion, salad, 10, { tumble: 0.5, settle: 3 }),
      scatter(cilantro, disc(center, 60), 3, { evenness: 4 }),
      scatter(sesame, salad, 260, { focus: 0.75 }),
    ],
  },
  props: [
    sideDish([935, 85], 112, 'white', (middle) => [
      bed(sesame, middle, { color: 0xd8b880, count: 620, dome: 14 }),
    ]),
    chopsticks([105, 290], 82),
  ],
} satisfies Dish;
