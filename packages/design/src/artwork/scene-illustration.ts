import type { Scene } from '@advent/domain/options';
import { drawFairground } from './fairground';
import { drawLakeside } from './lakeside';
import { wrapSvg } from './svg';
import { drawVillage } from './village';

const DRAW_FUNCTIONS: Record<Scene, (groundFill: string) => string> = {
  winter: drawVillage,
  celebration: drawFairground,
  summer: drawLakeside,
};

/** 390 x 150 with a transparent sky, and tiles horizontally. `groundFill` matches the surface below it. */
export function drawSceneIllustration(scene: Scene, groundFill: string): string {
  return wrapSvg('0 0 390 150', DRAW_FUNCTIONS[scene](groundFill));
}
