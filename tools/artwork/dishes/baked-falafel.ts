import type { Dish } from '../dish';
import { cucumberChunk } from '../foods/cucumber-chunk';
import { brokenFalafel, falafel } from '../foods/falafel';
import { lemonWedge } from '../foods/lemon';
import { choppedParsley, parsley } from '../foods/parsley';
import { pitaPocket } from '../foods/pita';
import { dicedTomato } from '../foods/tomato';
import { drizzle } from '../layers/drizzles';
import { pool } from '../layers/masses';
import { heap, mixture, place, resized, scatter, slump } from '../layers/pieces';
import { puree } from '../layers/puree';
import { sauce } from '../layers/sauces';
import { zigzag } from '../layout/paths';
import { disc, inset, oval, within, without } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const center: Point = [512, 512];
const salad = mixture([resized(cucumberChunk, 0.78), 1], [dicedTomato, 1]);
const tahiniYogurt = sauce(0xfaf2de, 0xf0e2c0);

const whole: Point[] = [
  [785, 325],
  [855, 462],
];
const broken: Point[] = [
  [560, 455],
  [708, 455],
];

function stuffedPita(at: Point, turn: number) {
  const inPocket = frame(at, turn);
  const mouth = oval(inPocket(32, 0), [72, 200], turn);
  const tuckedIn = { tumble: 0.15, follow: 0, z: 90 };
  return pitaPocket(at, 255, turn, [
    scatter(salad, mouth, 50, { evenness: 8, tumble: 0.9, z: 62 }),
    place(falafel, [inPocket(2, -136), inPocket(2, 136)], tuckedIn),
    place(falafel, [inPocket(0, 0)], { ...tuckedIn, z: 100 }),
    drizzle(tahiniYogurt, zigzag(inPocket(5, -170), inPocket(5, 170), 38, 5), 14),
    scatter(choppedParsley, mouth, 40),
  ]);
}

export default {
  ground: 'berry',
  cloth: linen([900, 860], 44, { stripe: 'slate' }),
  vessel: plate(center, 460, 'sky'),
  food: {
    pitas: [stuffedPita([345, 440], -28), stuffedPita([600, 670], -100)],
    extras: [
      heap(
        salad,
        without(
          within(oval([570, 250], [230, 125], 18), disc(center, 385)),
          ...[...whole, ...broken].map((at) => disc(at, 92)),
        ),
        [72, 14],
        {
          tumble: 0.6,
          settle: 5,
          sink: 8,
        },
      ),
      slump(disc([600, 230], 170), 55, 0.6),
      place(falafel, whole, { follow: 0, tumble: 0.1, z: 84 }),
      place(brokenFalafel, broken, { follow: 0, tumble: 0.15, z: 92 }),
      place(resized(lemonWedge, 0.95), [[262, 765]], {
        turn: 40,
        tumble: 0.05,
        follow: 0,
        contact: 0.97,
      }),
      place(parsley, [
        [635, 390],
        [780, 420],
        [175, 690],
      ]),
      scatter(choppedParsley, disc([650, 300], 170), 70),
    ],
  },
  props: [
    sideDish([85, 935], 122, 'cream', (middle, inside) => [
      pool(puree(tahiniYogurt, middle.center), inside, { level: 48 }),
      scatter(choppedParsley, inset(middle, 20), 16),
    ]),
  ],
} satisfies Dish;
