import fonts from '../../assets/fonts.json';

export const fontFamily = {
  regular: fonts.regular.postScriptName,
  medium: fonts.medium.postScriptName,
  bold: fonts.bold.postScriptName,
  /** For the wordmark and large numerals only. */
  serif: fonts.serif.postScriptName,
};

function size(fontSize: number, lineHeight: number) {
  return { fontSize, lineHeight, letterSpacing: -fontSize / 100 };
}

export const typeScale = {
  display: size(44, 52),
  title: size(32, 36),
  step: size(28, 36),
  heading: size(24, 30),
  subheading: size(20, 24),
  body: size(16, 22),
  small: size(14, 20),
  caption: size(12, 16),
};

export type FontFace = keyof typeof fontFamily;
export type TypeSize = keyof typeof typeScale;
