import type { Dish } from '../dish';
import { dicedCucumber } from '../foods/cucumber';
import { brokenFalafel, falafel } from '../foods/falafel';
import { lemonWedge } from '../foods/lemon';
import { choppedParsley, parsley } from '../foods/parsley';
import { pitaPocket } from '../foods/pita';
import { dicedTomato } from '../foods/tomato';
import { drizzle } from '../layers/drizzles';
import { pool } from '../layers/masses';
import { heap, mixture, place, resized, scatter } from '../layers/pieces';
import { puree } from '../layers/puree';
import { sauce } from '../layers/sauces';
import { zigzag } from '../layout/paths';
import { disc, inset, oval } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const center: Point = [512, 512];
const salad = mixture([dicedCucumber, 1], [dicedTomato, 1]);
const tahiniYogurt = sauce(0xfaf2de, 0xf0e2c0);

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
  vessel: plate(center, 460, 'slate'),
  food: {
    pitas: [stuffedPita([345, 440], -28), stuffedPita([600, 670], -100)],
    extras: [
      heap(salad, oval([545, 200], [175, 80], 4), [42, 14], { tumble: 1, settle: 5, sink: 8 }),
      place(
        falafel,
        [
          [765, 290],
          [850, 440],
        ],
        { follow: 0, tumble: 0.1 },
      ),
      place(
        brokenFalafel,
        [
          [590, 365],
          [712, 425],
        ],
        { follow: 0.3, tumble: 0.15, contact: 0.95 },
      ),
      place(resized(lemonWedge, 0.95), [[262, 765]], {
        turn: 40,
        tumble: 0.05,
        follow: 0,
        contact: 0.97,
      }),
      place(parsley, [
        [470, 305],
        [668, 335],
        [560, 490],
        [790, 385],
      ]),
      scatter(choppedParsley, disc([650, 300], 170), 30),
    ],
  },
  props: [
    sideDish([85, 935], 122, 'cream', (middle, inside) => [
      pool(puree(tahiniYogurt, middle.center), inside, { level: 48 }),
      scatter(choppedParsley, inset(middle, 20), 16),
    ]),
  ],
} satisfies Dish;
