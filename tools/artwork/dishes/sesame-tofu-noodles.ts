import type { Dish } from '../dish';
import { broccoli } from '../foods/broccoli';
import { chiliFlake } from '../foods/chili';
import { scallion } from '../foods/scallion';
import { sesame } from '../foods/sesame';
import { sesameNoodle } from '../foods/spaghetti';
import { searedTofu } from '../foods/tofu';
import { bed } from '../layers/bed';
import { pool } from '../layers/masses';
import { nest } from '../layers/nest';
import { place, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, without } from '../layout/regions';
import { chopsticks } from '../props/chopsticks';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [496, 520];
const vessel = bowl(center, 420, 'cocoa');
const florets = [
  ...[22, 112, 168, 222, 290].map((degrees) => polar(center, 246, degrees)),
  polar(center, 105, 200),
];
const betweenFlorets = without(disc([540, 540], 250), ...florets.map((at) => disc(at, 100)));

export default {
  ground: 'mustard',
  cloth: linen([40, 90], 43),
  vessel,
  food: {
    noodles: [
      pool(sauce(0x4c240c, 0x5c3010), disc(center, 380), { level: 44, dome: 16 }),
      nest(sesameNoodle, center, 396),
      slump(vessel.inside, 105, 0.55),
    ],
    toppings: [
      place(broccoli, florets, { sink: 26, contact: 0.5, tumble: 0.25, follow: 0.3 }),
      scatter(searedTofu, betweenFlorets, 10, {
        evenness: 40,
        sink: 14,
        contact: 0.5,
        tumble: 0.5,
        follow: 0.3,
      }),
    ],
    garnish: [
      scatter(scallion, disc(center, 290), 24, { tumble: 0.5, focus: 0.7, settle: 4 }),
      scatter(chiliFlake, disc(center, 270), 50),
      scatter(sesame, disc([550, 530], 280), 190, { focus: 0.85 }),
    ],
  },
  props: [
    sideDish([95, 935], 108, 'sky', (middle) => [
      bed(sesame, middle, { color: 0xd8b880, count: 620, dome: 14 }),
    ]),
    scatter(sesame, disc([255, 975], 45), 12, { follow: 0 }),
    chopsticks([850, 200], 85),
  ],
} satisfies Dish;
