import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { cells, fractal2, noise2 } from '../renderer/noise';
import { material, mix, shade, type Color } from '../renderer/surface';

interface Glaze {
  color: Color;
  rim: Color;
  speckle: number;
}

const BARE_CLAY = 0x9a6c48;

export const GLAZES = {
  cream: { color: 0xf3efe3, rim: BARE_CLAY, speckle: 0.6 },
  white: { color: 0xfaf8f2, rim: 0xe4ddcc, speckle: 0 },
  enamel: { color: 0xf8f6f0, rim: 0x24407a, speckle: 0 },
  sand: { color: 0xdcc8a4, rim: BARE_CLAY, speckle: 0.8 },
  slate: { color: 0x405660, rim: 0xb08a60, speckle: 0.3 },
  cocoa: { color: 0x3a2220, rim: 0xa87850, speckle: 0 },
  charcoal: { color: 0x343436, rim: 0x6a5c50, speckle: 0 },
  sky: { color: 0x92b4bd, rim: BARE_CLAY, speckle: 0.6 },
  cobalt: { color: 0x34486c, rim: 0xc8b490, speckle: 0.2 },
  celadon: { color: 0xb4c8b0, rim: BARE_CLAY, speckle: 0.5 },
  forest: { color: 0x2f5446, rim: 0xb08a60, speckle: 0.2 },
  rose: { color: 0xe4bcb0, rim: BARE_CLAY, speckle: 0.5 },
  rust: { color: 0xa8482a, rim: 0x6a3420, speckle: 0.3 },
} satisfies Record<string, Glaze>;

export type GlazeName = keyof typeof GLAZES;

/** Speckled stoneware whose glaze thins over a lip `lip` wide. */
export function stoneware(name: GlazeName, lip: number): Paint {
  const { color, rim, speckle } = GLAZES[name];
  return (x, y, surface, edge) => {
    material(surface, color, 0.6, 0.14, 0.12);
    shade(surface, 0.95 + 0.05 * fractal2(x, y, 90, 4) + 0.03 * noise2(edge * 9, x, 70));
    mix(
      surface,
      rim,
      0.85 * smoothstep(lip * 1.3, lip * 0.5, edge + 2 * fractal2(x, y, 70)) +
        0.16 * smoothstep(lip * 4, lip, edge),
    );
    const fleck = cells(x, y, 12);
    mix(
      surface,
      0x5a3c28,
      speckle *
        smoothstep(0.04, -0.03, fleck.distance - 0.15 * fleck.id ** 8) *
        smoothstep(0.2, 1, fleck.id) *
        (0.8 + 0.7 * noise2(x, y, 90)),
    );
  };
}
