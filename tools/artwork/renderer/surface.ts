import { clamp, lerp } from './math';

/** 0xRRGGBB. */
export type Color = number;

/** One point of a surface, in linear light. The same object is reused from pixel to pixel. */
export interface Surface {
  height: number;
  r: number;
  g: number;
  b: number;
  /** Strength of the highlight. */
  gloss: number;
  /** Spread of the highlight. */
  rough: number;
  /** How far light scatters inside. Above 0.2 counts as food, which sauces may coat. */
  glow: number;
  metal: number;
  /** Relief that catches the light but casts no shadow. */
  bump: number;
  alpha: number;
}

export const blankSurface = (): Surface => ({
  height: 0.5,
  r: 0.5,
  g: 0.5,
  b: 0.5,
  gloss: 0.5,
  rough: 0.5,
  glow: 0.5,
  metal: 0,
  bump: 0,
  alpha: 1,
});

const LINEAR = Float32Array.from({ length: 256 }, (_, i) => (i / 255) ** 2.2);

/** Covers the surface, like paint. */
export function mix(surface: Surface, color: Color, amount: number) {
  amount = clamp(amount);
  surface.r += (LINEAR[color >> 16]! - surface.r) * amount;
  surface.g += (LINEAR[(color >> 8) & 255]! - surface.g) * amount;
  surface.b += (LINEAR[color & 255]! - surface.b) * amount;
}

/** Tints the surface, like dye: it can only darken. */
export function stain(surface: Surface, color: Color, amount: number) {
  amount = clamp(amount);
  surface.r *= lerp(1, LINEAR[color >> 16]!, amount);
  surface.g *= lerp(1, LINEAR[(color >> 8) & 255]!, amount);
  surface.b *= lerp(1, LINEAR[color & 255]!, amount);
}

export function shade(surface: Surface, factor: number) {
  surface.r *= factor;
  surface.g *= factor;
  surface.b *= factor;
}

/** Sets the base color and finish; a paint function starts with this. */
export function material(
  surface: Surface,
  color: Color,
  gloss: number,
  rough: number,
  glow: number,
) {
  mix(surface, color, 1);
  surface.gloss = gloss;
  surface.rough = rough;
  surface.glow = glow;
}
