const light = {
  page: '#FAFDFE',
  card: '#F3EFE3',
  text: '#361416',
  quiet: '#6B5E5F',
  rule: '#E8E2D8',
  outline: '#C3B9BA',
  edge: '#8F7D7E',
  selected: '#92B4BD',
  onSelected: '#361416',
  /** The light mark inside a dark button that sits on `selected`. */
  inverseOnSelected: '#FAFDFE',
  note: '#E9F0F2',
  caution: '#F6EBC8',
  /** Too pale for text. */
  accent: '#C8A128',
  done: '#3F6B44',
  error: '#A63D3D',
  /** See-through, so that it shows on the page and on a card alike. */
  track: 'rgba(54, 20, 22, 0.12)',
  scrim: 'rgba(54, 20, 22, 0.55)',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ...light,
  page: '#2A0E10',
  card: '#422426',
  text: '#F3EFE3',
  quiet: '#CDBFBF',
  rule: '#513436',
  outline: '#7A565A',
  edge: '#B0A3A4',
  note: '#33373C',
  caution: '#4D3A14',
  done: '#9DBC92',
  error: '#F0A0A0',
  track: 'rgba(243, 239, 227, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };
