import { View } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const ROW_HEIGHT = 60;
const TALL_ENOUGH_FOR_A_DAY = 3000;

// Jest lays nothing out, and FlashList draws only the rows that it measures to be in view.
View.prototype.measureLayout = function (_relativeTo, report) {
  report(0, 0, 390, this.props.index === undefined ? TALL_ENOUGH_FOR_A_DAY : ROW_HEIGHT);
};

/** The progress ring's library calls this deprecated function of Reanimated. */
const NOT_OURS = /createAnimatedPropAdapter/;

let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 18) });
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(complaints.filter((text) => !NOT_OURS.test(text))).toEqual([]);
});
