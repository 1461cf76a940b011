// Wet things that go over and between other food.
import type { Layer } from '../dish';
import type { Region } from '../layout/regions';
import { blur, smoothHeights } from '../renderer/blur';
import {
  bell,
  cos,
  exp,
  hypot,
  lerp,
  max,
  sin,
  smoothMin,
  smoothstep,
  type Point,
} from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { blankSurface, material, mix, stain, type Color } from '../renderer/surface';
import type { Paint } from './masses';

interface SauceOptions {
  /** The color it cooks to near its outline. */
  edge?: Color;
  gloss?: number;
  /** 0 is as smooth as cream, 0.6 a coarse purée. */
  texture?: number;
}

/** A paint that drifts between two colors. */
export function sauce(
  color: Color,
  second: Color,
  { edge, gloss = 0.7, texture = 0 }: SauceOptions = {},
): Paint {
  return (x, y, surface, depth) => {
    material(surface, color, gloss, 0.16, 0.8);
    mix(surface, second, 0.35 + 0.5 * fractal2(x, y, 80));
    if (edge !== undefined)
      mix(surface, edge, 0.7 * smoothstep(70, 20, depth + 25 * fractal2(x, y, 50)));
    surface.bump = texture && texture * fractal2(x, y, 15);
  };
}

interface CoatOptions {
  /** How far the sauce rises above the average of the pieces around it. */
  level?: number;
  /** How much of its color it leaves on their tops, from 0 to 1. */
  film?: number;
  /** Width of the gaps that it bridges. */
  spread?: number;
}

/** Lets sauce creep between pieces and film over them, so that they look cooked together. */
export function coat(
  paint: Paint,
  region: Region,
  { level = 0.3, film = 0.2, spread = 5 }: CoatOptions = {},
): Layer {
  const [x, y] = region.center;
  const opaqueDepth = 2.5;
  return (scene) => {
    const smooth = smoothHeights(scene, spread);
    const surface = blankSurface();
    const slope = (pixel: number, stride: number) =>
      (((smooth[pixel - stride] ?? smooth[pixel]!) - (smooth[pixel + stride] ?? smooth[pixel]!)) *
        scene.scale) /
      2;
    scene.each(x, y, region.reach, (pixel, dx, dy) => {
      const depth = region.depth(x + dx, y + dy);
      const cover = smoothstep(0, 6, depth);
      // Vessels do not glow, and stay clean.
      if (cover <= 0.01 || scene.glow[pixel]! < 0.2) return;
      const thickness = max(0, smooth[pixel]! + level - scene.height[pixel]!) * cover;
      const wet = smoothstep(0, 1.2, thickness);
      paint(x + dx, y + dy, surface, depth);
      surface.alpha = lerp(film * cover, 1, 1 - exp(-thickness / opaqueDepth));
      scene.write(pixel, surface);
      scene.height[pixel]! += thickness;
      scene.setNormal(
        pixel,
        lerp(scene.nx[pixel]!, slope(pixel, 1), wet),
        lerp(scene.ny[pixel]!, slope(pixel, scene.size), wet),
        lerp(scene.nz[pixel]!, 1, wet),
      );
    });
  };
}

interface SwirlOptions {
  color: Color;

  /** Halfway between the spoonful and the soup. */
  halo: Color;

  /** Stain of the fat that gathers at its edge. */
  oil: Color;
  twist?: number;
}

/** A spoonful stirred in: a ragged streak twisted by a vortex, which feathers it as a spoon would. */
export function swirl(
  at: Point,
  radius: number,
  { color, halo, oil, twist = 12.5 }: SwirlOptions,
): Layer {
  return (scene) => {
    const smooth = smoothHeights(scene, 10);
    const seed = scene.random(0, 99);
    sheet(scene, at, radius * 1.3, (x, y, surface, under, pixel) => {
      const wx = x + 8 * noise2(x, y, 240, seed) + 1.2 * noise2(x, y, 26);
      const wy = y * 1.06 + 8 * noise2(x, y, 240, seed + 1);
      const t = hypot(wx, wy) / radius;
      const a = twist * (1 - t) + 1.2;
      const u = wx * cos(a) + wy * sin(a);
      const v = wy * cos(a) - wx * sin(a);
      const streak = fractal2(u, v, 64, seed) + 0.5 * fractal2(x, y, 30, seed);
      const d =
        22 * streak -
        smoothMin(
          ellipsoid(u - radius * 0.46, v, 0.1, radius * 0.56, radius * 0.52, 99),
          hypot(u, v) - 16,
          10,
        );
      if (d < -46) return false;
      const body = smoothstep(-46, 4, d);
      const top = lerp(under, smooth[pixel]!, body * body) + 3.2 * smoothstep(-6, 60, d);
      scene.read(pixel, surface);
      surface.height = max(top, under + 0.01);
      surface.bump = top - surface.height;
      mix(surface, halo, 0.7 * smoothstep(-36, 0, d));
      mix(surface, color, smoothstep(-12, 26, d));
      stain(
        surface,
        oil,
        0.8 * bell(d + 28, 9) * smoothstep(-0.2, 0.4, noise2(x, y, 90, seed + 3)),
      );
      surface.glow = lerp(surface.glow, 1, body);
      return true;
    });
  };
}

/** The thin film a sauce leaves on the wall just above itself. Without it the fill looks cut out. */
export function tideLine(color: Color, { center, reach, depth }: Region): Layer {
  return (scene) => {
    const food = blur(
      scene.glow.map((glow) => (glow > 0.2 ? 1 : 0)),
      scene.size,
      9 * scene.scale,
    );
    const surface = blankSurface();
    scene.each(...center, reach, (pixel, x, y) => {
      if (depth(center[0] + x, center[1] + y) < 0) return;
      scene.read(pixel, surface);
      if (surface.glow > 0.2) mix(surface, color, 0.6 * smoothstep(0.9, 0.45, food[pixel]!));
      else
        mix(
          surface,
          color,
          0.8 * smoothstep(0.04, 0.55, food[pixel]! * (1 + 0.6 * fractal2(x, y, 40))),
        );
      scene.write(pixel, surface);
    });
  };
}
