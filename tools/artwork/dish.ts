import { ground, type GroundName } from './grounds';
import type { Region } from './layout/regions';
import { light } from './renderer/light';
import { Scene } from './renderer/scene';

/** One step of plating. */
export type Layer = (scene: Scene) => void;

export interface Vessel {
  /** Everything within the rim. A bowl's wall slopes, so inset this for loose pieces. */
  inside: Region;
  draw: Layer;
}

export interface Dish {
  ground: GroundName;
  /** Linen under the vessel. */
  cloth?: Layer;
  vessel: Vessel;
  /** Groups of layers, from the bottom up. A group's name seeds it: rename it to reshuffle it. */
  food: Record<string, Layer[]>;
  /** Cutlery, side dishes and strays on the table. */
  props?: Layer[];
}

/** Several layers as one. */
export function together(...layers: Layer[]): Layer {
  return (scene) => layers.forEach((layer) => layer(scene));
}

/** Plates and lights a dish, at `scale` times the size of the finished picture. */
export function renderDish(id: string, dish: Dish, scale: number) {
  const scene = new Scene(id, scale);
  ground(dish.ground)(scene);
  dish.cloth?.(scene);
  dish.vessel.draw(scene);
  for (const [group, layers] of [
    ...Object.entries(dish.food),
    ['props', dish.props ?? []] as const,
  ]) {
    layers.forEach((layer, index) => {
      scene.reseed(`${group}/${index}`);
      layer(scene);
    });
  }
  return { pixels: light(scene), size: scene.size };
}
