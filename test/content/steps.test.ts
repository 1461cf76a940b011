import { scaled } from '../../src/domain/amounts';
import { expectNoFaults, originals, referencesIn, SERVINGS, typedIn, versions } from './cookbook';
import { strayFoods } from './foodWords';

const OVEN_DIALS = [
  [160, 325],
  [180, 350],
  [190, 375],
  [200, 400],
  [220, 425],
  [230, 450],
].map(([celsius, fahrenheit]) => `${celsius}°C (${fahrenheit}°F)`);

const TYPED_AMOUNT =
  /([\d¼½¾⅓⅔]|\b(an?|one|two|three|four|half)\b) ?(g|grams?|kg|ml|liters?|oz|ounces?|lb|pounds?|cups?|tsp|tbsp|teaspoons?|tablespoons?)\b|[\d¼½¾⅓⅔] §/i;
const FOR_TWO =
  /\b(two|both|2|between( the)?) (\w+ )?(bowls|plates|jars|glasses|servings|portions)\b/i;
const TIME = /(\d+)(?:(?:–| to | or )(\d+))? (?:more )?(second|minute|hour)s?/g;
const SECONDS = { second: 1, minute: 60, hour: 3600 };

/** Shorter than this, the cook is at the pan; longer than an hour, the food is in the fridge. */
const SHORTEST_WAIT = 120;

function expectNoStepFaults(check) {
  expectNoFaults(versions, ({ steps }) =>
    steps.map((step) => {
      const fault = check(typedIn(step.text), step);
      return fault && `step ${step.order} ${fault}`;
    }),
  );
}

function timesIn(text) {
  return [...text.matchAll(TIME)].map(([words, least, most = least, unit]) => ({
    words,
    least: least * SECONDS[unit],
    most: most * SECONDS[unit],
  }));
}

function sharesOf({ written }, steps) {
  return steps
    .flatMap(({ text }) => referencesIn(text))
    .filter(({ lineId, share }) => lineId === written.ingredientId && share > 0)
    .map(({ share }) => share);
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const differ = (a, b) => Math.abs(a - b) > 1e-6;

describe('ingredients in steps', () => {
  test('the steps measure out every line exactly once', () => {
    expectNoFaults(versions, ({ dish, steps }) =>
      dish.lines.map((line) => {
        const used = sum(sharesOf(line, steps));
        return differ(used, 1) && `the shares of ${line.ingredient.id} add up to ${used}`;
      }),
    );
  });

  test('shares that are rounded alone still add up to their line, for any number of people', () => {
    expectNoFaults(versions, ({ recipe, dishFor, steps }) =>
      SERVINGS.map((servings) =>
        dishFor(servings).lines.map((line) => {
          const factor = servings / recipe.baseServings;
          const parts = sharesOf(line, steps).map(
            (share) => scaled(line.baseAmount, share * factor).qty,
          );
          return (
            differ(sum(parts), line.amount.qty) &&
            `for ${servings}, ${line.ingredient.id} is ${line.amount.qty} in the list but ${parts.join(' + ')} in the steps`
          );
        }),
      ),
    );
  });

  test('every food that a step names is listed', () => {
    expectNoFaults(originals, ({ foods, steps }) =>
      steps.map(({ order, text }) =>
        strayFoods(typedIn(text).replace(/\bsalted\b/, 'salt'), foods).map(
          (food) => `step ${order} names unlisted ${food}`,
        ),
      ),
    );
  });

  test('no amount is typed into a step', () => {
    expectNoStepFaults(
      (text) => TYPED_AMOUNT.test(text) && `types "${TYPED_AMOUNT.exec(text)[0]}"`,
    );
  });

  test('no step is written for two people only', () => {
    expectNoStepFaults((text) => FOR_TWO.test(text) && `says "${FOR_TWO.exec(text)[0]}"`);
  });

  test('a step is whole sentences, none of which starts with a reference', () => {
    expectNoStepFaults(
      (text) => (!/^[A-Z].*\.$/.test(text) || /\. §/.test(text)) && `reads "${text}"`,
    );
  });
});

describe('heat', () => {
  test('ovens are set in the usual dial pairs', () => {
    expectNoStepFaults((text) => {
      const rest = OVEN_DIALS.reduce((left, dial) => left.replaceAll(dial, ''), text);
      return /°|degrees/.test(rest) && 'has a temperature that is not a dial pair';
    });
  });

  test('the oven is set before anything is baked or roasted', () => {
    expectNoFaults(versions, ({ steps }) => {
      const first = steps.find(({ text }) => /°C|\b(bake|roast)\b/i.test(text));
      return first && !first.text.includes('°C') && `step ${first.order} uses a cold oven`;
    });
  });

  test('the pan and the heat are named by the time anything is fried or simmered', () => {
    expectNoFaults(versions, ({ steps }) => {
      const first = steps.find(({ text }) => /\b(fry|sauté|sear|simmer)(?![a-z])/i.test(text));
      if (!first) return [];
      const soFar = steps
        .slice(0, first.order)
        .map(({ text }) => text)
        .join(' ');
      return [
        !/\b(skillet|saucepan|pan|pot|wok)\b/.test(soFar) && `step ${first.order} has no pan`,
        !/\b(low(est)?|medium|high)\b/.test(soFar) && `step ${first.order} has no heat`,
      ];
    });
  });
});

describe('timers', () => {
  test('every wait has one', () => {
    expectNoStepFaults((text, { timerSeconds }) => {
      const wait = timesIn(text).find(
        ({ least }) => least >= SHORTEST_WAIT && least <= SECONDS.hour,
      );
      return wait && !timerSeconds && `says "${wait.words}" but has no timer`;
    });
  });

  test('a timer runs for a time that its step gives', () => {
    expectNoStepFaults((text, { timerSeconds }) => {
      const agrees = timesIn(text).some(
        ({ least, most }) => least <= timerSeconds && timerSeconds <= most,
      );
      return timerSeconds && !agrees && `does not give its timer’s ${timerSeconds} seconds`;
    });
  });

  test('two timers of one recipe never share a name', () => {
    expectNoFaults(versions, ({ steps }) => {
      const names = steps.map(({ timerName }) => timerName).filter(Boolean);
      return names.map(
        (name, index) => names.indexOf(name) < index && `has two timers called "${name}"`,
      );
    });
  });
});
