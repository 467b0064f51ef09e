import { drawCassette, drawCassetteReel } from '@advent/design/artwork/cassette';
import { ENVELOPE_PARTS, ENVELOPE_VIEW_BOX } from '@advent/design/artwork/envelope';
import { drawMoon } from '@advent/design/artwork/moon';
import { drawPatternTile } from '@advent/design/artwork/patterns';
import { drawSceneIllustration } from '@advent/design/artwork/scene-illustration';
import { drawStarField } from '@advent/design/artwork/star-field';
import { drawStreetMap } from '@advent/design/artwork/street-map';
import { wrapSvg } from '@advent/design/artwork/svg';
import { drawTree, drawTreeGround, TREE_GROUND_COLORS } from '@advent/design/artwork/tree';
import { SCENE_THEMES } from '@advent/design/scenes';
import { CARD_PALETTES, MATERIAL_COLORS, THEME_COLORS } from '@advent/design/tokens';
import { CARD_COLORS, DOOR_SHAPES, SCENES, type Scene } from '@advent/domain/options';
import { drawDoorSprite } from './door-sprite';
import { drawParticleTile } from './particle-tile';

/** Writes `svg` to a file and returns its CSS `url()`. */
type EmitSvg = (name: string, svg: string) => string;

/** Turns `{ textMuted: '#fff' }` into the custom property `--<prefix>text-muted`. */
function createRule(selector: string, prefix: string, values: object): string {
  const declarations = Object.entries(values).map(([name, value]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `--${prefix}${kebabCaseName}:${String(value)}`;
  });
  return `${selector}{${declarations.join(';')}}`;
}

function createArtworkRule(emitSvg: EmitSvg): string {
  const artwork = {
    stars: drawStarField(390, 844),
    moon: drawMoon(),
    cassette: drawCassette(),
    reel: drawCassetteReel(),
    'street-map': drawStreetMap(),
    'door-sprite': drawDoorSprite(),
    'envelope-body': wrapSvg(ENVELOPE_VIEW_BOX, ENVELOPE_PARTS.body),
    'envelope-flap': wrapSvg(ENVELOPE_VIEW_BOX, ENVELOPE_PARTS.flap),
    'envelope-seal': wrapSvg(ENVELOPE_VIEW_BOX, ENVELOPE_PARTS.seal),
  };
  const urls = Object.entries(artwork).map(([name, svg]) => [name, emitSvg(name, svg)] as const);
  return createRule(':root', 'artwork-', Object.fromEntries(urls));
}

function createSceneRule(scene: Scene, emitSvg: EmitSvg): string {
  const { skyColors, groundColor, particles } = SCENE_THEMES[scene];
  return createRule(`[data-scene=${scene}]`, 'scene-', {
    zenith: skyColors[0],
    horizon: skyColors[1],
    illustration: emitSvg(scene, drawSceneIllustration(scene, THEME_COLORS.dark.background)),
    landscape: emitSvg(scene, drawSceneIllustration(scene, groundColor)),
    particles: emitSvg(particles, drawParticleTile(particles)),
    tree: emitSvg('tree', drawTree(scene)),
    treeGround: emitSvg('ground', drawTreeGround(scene)),
    treeGroundColor: TREE_GROUND_COLORS[scene][1],
  });
}

/** A tile is a mask, so one file serves all card colors. */
function createPatternRules(emitSvg: EmitSvg): string[] {
  const patternNames = new Set(SCENES.flatMap((scene) => SCENE_THEMES[scene].patterns));
  return [...patternNames].map((name) =>
    createRule(`[data-pattern=${name}]`, '', { pattern: emitSvg(name, drawPatternTile(name, '#000')) }),
  );
}

/** The design tokens and artwork URLs as CSS custom properties. */
export function createThemeCss(emitSvg: EmitSvg): string {
  return [
    createRule(':root', 'color-', THEME_COLORS.dark),
    createRule(':root', '', MATERIAL_COLORS),
    createArtworkRule(emitSvg),
    ...SCENES.map((scene) => createSceneRule(scene, emitSvg)),
    ...createPatternRules(emitSvg),
    ...CARD_COLORS.map((color, index) =>
      createRule(`[data-card-color=${color}]`, 'card-', { ...CARD_PALETTES[color], index }),
    ),
    ...DOOR_SHAPES.map((shape, index) => createRule(`[data-shape=${shape}]`, 'shape-', { index })),
  ].join('');
}
