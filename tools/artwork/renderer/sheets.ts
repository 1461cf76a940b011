// Things drawn as heights, and stains on what is already there.
import { cos, hypot, radians, sin, smoothstep, type Point } from './math';
import { Scene } from './scene';
import { blankSurface, type Surface } from './surface';

/** Sets `surface.height` and a material, and returns true where the sheet exists. */
type SheetShape = (x: number, y: number, surface: Surface, under: number, pixel: number) => boolean;

/** Draws a sheet wherever it lies above the scene. `shape` works in the sheet's own turned axes. */
export function sheet(scene: Scene, [x, y]: Point, reach: number, shape: SheetShape, turn = 0) {
  const [x0, y0, x1, y1] = scene.bounds(x, y, reach);
  const scale = scene.scale;
  const stride = x1 - x0 + 3;
  if (x1 < x0 || y1 < y0) return;
  const heights = new Float32Array(stride * (y1 - y0 + 3)).fill(NaN);
  const shown = new Uint8Array(heights.length);
  const surface = blankSurface();
  const cosTurn = cos(radians(turn));
  const sinTurn = sin(radians(turn));
  for (let j = y0; j <= y1; j++)
    for (let i = x0; i <= x1; i++) {
      const pixel = j * scene.size + i;
      const cell = (j - y0 + 1) * stride + i - x0 + 1;
      const dx = i / scale - x;
      const dy = j / scale - y;
      if (
        !shape(
          dx * cosTurn + dy * sinTurn,
          dy * cosTurn - dx * sinTurn,
          surface,
          scene.height[pixel]!,
          pixel,
        )
      )
        continue;
      heights[cell] = surface.height + surface.bump;
      if (surface.height < scene.height[pixel]! - 0.001) continue;
      scene.height[pixel] = surface.height;
      scene.write(pixel, surface);
      shown[cell] = 1;
    }
  // Normals come from the sheet's own heights, so its outline is not embossed.
  const slope = (cell: number, d: number) =>
    ((heights[cell + d]! - heights[cell - d]!) / 2 ||
      heights[cell + d]! - heights[cell]! ||
      heights[cell]! - heights[cell - d]! ||
      0) * scale;
  for (let j = y0; j <= y1; j++)
    for (let i = x0; i <= x1; i++) {
      const cell = (j - y0 + 1) * stride + i - x0 + 1;
      if (shown[cell]!)
        scene.setNormal(j * scene.size + i, -slope(cell, 1), -slope(cell, stride), 1);
    }
}

/** Recolor what is already there: spice dust, juice, scorching. */
export function wash(
  scene: Scene,
  [x, y]: Point,
  reach: number,
  paint: (x: number, y: number, surface: Surface, fade: number) => void,
) {
  const surface = blankSurface();
  scene.each(x, y, reach, (pixel, u, v) => {
    const d = hypot(u, v) / reach;
    if (d < 1) {
      scene.read(pixel, surface);
      paint(u, v, surface, smoothstep(1, 0.2, d));
      scene.write(pixel, surface);
    }
  });
}
