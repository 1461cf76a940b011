import type { Dish } from '../dish';
import { bokChoyHalf } from '../foods/bok-choy-half';
import { whiteRice } from '../foods/rice';
import { scallion } from '../foods/scallion';
import { sesame } from '../foods/sesame';
import { glazedTofuTriangle } from '../foods/tofu-triangle';
import { pool } from '../layers/masses';
import { place, resized, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { bleed } from '../layers/stains';
import { disc, inset, oval } from '../layout/regions';
import { chopsticks } from '../props/chopsticks';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [500, 515];
const vessel = bowl(center, 422, 'charcoal');
const tofu = oval([635, 580], [220, 120], -62);
const bokChoy = resized(bokChoyHalf, 1.18);
const triangles: [at: Point, turn: number][] = [
  [[715, 425], 15],
  [[745, 560], 45],
  [[690, 680], 75],
  [[585, 750], 105],
  [[450, 765], 135],
  [[600, 490], 30],
  [[610, 610], 70],
  [[490, 650], 110],
];
const cutSideUp = { tumble: 0.04, follow: 0, z: 122 };

export default {
  ground: 'denim',
  cloth: linen([80, 880], -45, { stripe: 'rust' }),
  vessel,
  food: {
    rice: [
      pool(sauce(0xeee4cc, 0xe4d8bc, { gloss: 0.2 }), vessel.inside, {
        level: 66,
        dome: 16,
        lumps: 5,
      }),
      scatter(whiteRice, disc(center, 358), 4200, { tumble: 0.4, sink: 2, contact: 0.45 }),
      slump(vessel.inside, 80, 0.7),
      bleed(0xe0b060, [680, 480], 150),
      bleed(0xe0b060, [580, 670], 160),
    ],
    greens: [
      place(bokChoy, [[262, 500]], { ...cutSideUp, turn: -95 }),
      place(bokChoy, [[500, 350]], { ...cutSideUp, turn: -42 }),
      place(bokChoy, [[378, 420]], { ...cutSideUp, turn: -78, z: 142 }),
    ],
    tofu: triangles.map(([at, turn]) =>
      place(glazedTofuTriangle, [at], {
        turn,
        lean: [-0.12, -0.42],
        tumble: 0.06,
        follow: 0.1,
        sink: 34,
        contact: 0.95,
      }),
    ),
    garnish: [
      scatter(scallion, inset(tofu, -30), 20, { tumble: 0.5, evenness: 3 }),
      scatter(sesame, inset(tofu, -40), 130),
      scatter(sesame, disc([400, 330], 170), 60),
    ],
  },
  props: [
    sideDish([85, 85], 110, 'celadon', (middle) => [
      scatter(scallion, middle, 60, { evenness: 3, settle: 3 }),
    ]),
    chopsticks([890, 230], 88),
  ],
} satisfies Dish;
