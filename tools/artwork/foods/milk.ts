import type { Paint } from '../layers/masses';
import { material } from '../renderer/surface';

export const milk: Paint = (_x, _y, surface) => material(surface, 0xf7efde, 0.7, 0.08, 1);
