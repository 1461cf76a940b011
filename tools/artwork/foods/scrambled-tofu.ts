import { chunk } from '../cuts/chunk';
import { crumble } from '../cuts/crumble';

/** A curd of tofu, yellow with turmeric. */
export const tofuCurd = chunk(
  { colors: [0xf4c840, 0xfae088], gloss: 0.3, glow: 0.85, roast: 0.25 },
  [52, 42, 30],
);
export const tofuCrumb = crumble({ colors: [0xf8d460, 0xeab028] }, 16, 43);
