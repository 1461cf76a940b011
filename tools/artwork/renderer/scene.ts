// The maps every shape is drawn into. Scene units are pixels of the finished picture, about 4 per mm.
import { clamp, floor, hypot, lerp, max, min } from './math';
import { seeded, type Random } from './random';
import type { Surface } from './surface';

export const PICTURE_SIZE = 1024;

export class Scene {
  /** Map pixels per scene unit. */
  readonly scale: number;
  readonly size: number;
  readonly height: Float32Array;
  readonly r: Float32Array;
  readonly g: Float32Array;
  readonly b: Float32Array;
  readonly nx: Float32Array;
  readonly ny: Float32Array;
  readonly nz: Float32Array;
  readonly gloss: Float32Array;
  readonly rough: Float32Array;
  readonly glow: Float32Array;
  readonly metal: Float32Array;
  random: Random;
  private readonly name: string;

  constructor(name: string, scale: number) {
    this.scale = scale;
    this.size = Math.round(PICTURE_SIZE * scale);
    this.name = name;
    this.random = seeded(name);
    const map = () => new Float32Array(this.size ** 2);
    this.height = map().fill(-50);
    this.r = map();
    this.g = map();
    this.b = map();
    this.nx = map();
    this.ny = map();
    this.nz = map();
    this.gloss = map();
    this.rough = map();
    this.glow = map();
    this.metal = map();
  }

  /** Start a fresh random stream, so editing one layer does not reshuffle the next. */
  reseed(name: string) {
    this.random = seeded(`${this.name}/${name}`);
  }

  heightAt(x: number, y: number) {
    const last = this.size - 1;
    return this.height[
      clamp(floor(y * this.scale), 0, last) * this.size + clamp(floor(x * this.scale), 0, last)
    ]!;
  }

  /** Pixel bounds of the square of half-width `reach` around (x, y). */
  bounds(
    x: number,
    y: number,
    reach: number,
  ): [left: number, top: number, right: number, bottom: number] {
    const scale = this.scale;
    const last = this.size - 1;
    return [
      max(0, floor((x - reach) * scale)),
      max(0, floor((y - reach) * scale)),
      min(last, floor((x + reach) * scale) + 1),
      min(last, floor((y + reach) * scale) + 1),
    ];
  }

  each(
    x: number,
    y: number,
    reach: number,
    visit: (pixel: number, dx: number, dy: number) => void,
  ) {
    const [x0, y0, x1, y1] = this.bounds(x, y, reach);
    const scale = this.scale;
    for (let j = y0; j <= y1; j++)
      for (let i = x0; i <= x1; i++) visit(j * this.size + i, i / scale - x, j / scale - y);
  }

  read(pixel: number, surface: Surface) {
    surface.height = this.height[pixel]!;
    surface.r = this.r[pixel]!;
    surface.g = this.g[pixel]!;
    surface.b = this.b[pixel]!;
    surface.gloss = this.gloss[pixel]!;
    surface.rough = this.rough[pixel]!;
    surface.glow = this.glow[pixel]!;
    surface.metal = this.metal[pixel]!;
  }

  write(pixel: number, surface: Surface) {
    const a = surface.alpha;
    this.r[pixel] = lerp(this.r[pixel]!, surface.r, a);
    this.g[pixel] = lerp(this.g[pixel]!, surface.g, a);
    this.b[pixel] = lerp(this.b[pixel]!, surface.b, a);
    this.gloss[pixel] = surface.gloss;
    this.rough[pixel] = surface.rough;
    this.glow[pixel] = surface.glow;
    this.metal[pixel] = surface.metal;
  }

  setNormal(pixel: number, x: number, y: number, z: number) {
    const length = hypot(x, y, z) || 1;
    this.nx[pixel] = x / length;
    this.ny[pixel] = y / length;
    this.nz[pixel] = z / length;
  }
}
