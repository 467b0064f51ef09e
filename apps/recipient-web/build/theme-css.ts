import { drawCassette, drawCassetteReel } from '@advent/design/artwork/cassette';
import { ENVELOPE_PARTS, ENVELOPE_VIEW_BOX } from '@advent/design/artwork/envelope';
import { drawMoon } from '@advent/design/artwork/moon';
import { drawPatternTile, PATTERN_TILE_SIZE } from '@advent/design/artwork/patterns';
import { drawSceneIllustration } from '@advent/design/artwork/scene-illustration';
import { drawStarField } from '@advent/design/artwork/star-field';
import { drawStreetMap } from '@advent/design/artwork/street-map';
import { wrapSvg } from '@advent/design/artwork/svg';
import { drawTree, drawTreeGround, TREE_GROUND_COLORS } from '@advent/design/artwork/tree';
import { SCENE_THEMES, type PatternName } from '@advent/design/scenes';
import { CARD_PALETTES, MATERIAL_COLORS, THEME_COLORS } from '@advent/design/tokens';
import { CARD_COLORS, DOOR_SHAPES, SCENES, type Scene } from '@advent/domain/options';
import sharp from 'sharp';
import { drawDoorSprite } from './door-sprite';
import { drawParticleTile } from './particle-tile';

/** Writes `source` to a hashed file and returns its CSS `url()`. */
type EmitFile = (fileName: string, source: string | Uint8Array) => string;

const PATTERN_PIXEL_RATIO = 3;

/** Turns `{ textMuted: '#fff' }` into the custom property `--<prefix>text-muted`. */
function createRule(selector: string, prefix: string, values: object): string {
  const declarations = Object.entries(values).map(([name, value]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `--${prefix}${kebabCaseName}:${String(value)}`;
  });
  return `${selector}{${declarations.join(';')}}`;
}

function createArtworkRule(emitFile: EmitFile): string {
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
  const urls = Object.entries(artwork).map(([name, svg]) => [name, emitFile(`${name}.svg`, svg)] as const);
  return createRule(':root', 'artwork-', Object.fromEntries(urls));
}

function createSceneRule(scene: Scene, emitFile: EmitFile): string {
  const { skyColors, groundColor, particles } = SCENE_THEMES[scene];
  return createRule(`[data-scene=${scene}]`, 'scene-', {
    zenith: skyColors[0],
    horizon: skyColors[1],
    illustration: emitFile(`${scene}.svg`, drawSceneIllustration(scene, THEME_COLORS.dark.background)),
    landscape: emitFile(`${scene}.svg`, drawSceneIllustration(scene, groundColor)),
    particles: emitFile(`${particles}.svg`, drawParticleTile(particles)),
    tree: emitFile('tree.svg', drawTree(scene)),
    treeGround: emitFile('ground.svg', drawTreeGround(scene)),
    treeGroundColor: TREE_GROUND_COLORS[scene][1],
  });
}

/**
 * A tile is a mask, so one file serves all card colors. It is a bitmap, because a browser builds a whole
 * document on the main thread for each SVG image, and a calendar shows six tiles at once.
 */
async function createPatternRule(name: PatternName, emitFile: EmitFile): Promise<string> {
  const bitmap = await sharp(Buffer.from(drawPatternTile(name, '#000')))
    .resize(PATTERN_TILE_SIZE * PATTERN_PIXEL_RATIO)
    .webp({ lossless: true })
    .toBuffer();
  const pattern = `${emitFile(`${name}.webp`, bitmap)} center/${PATTERN_TILE_SIZE}px`;
  return createRule(`[data-pattern=${name}]`, '', { pattern });
}

/** The design tokens and artwork URLs as CSS custom properties. */
export async function createThemeCss(emitFile: EmitFile): Promise<string> {
  const patternNames = new Set(SCENES.flatMap((scene) => SCENE_THEMES[scene].patterns));
  return [
    createRule(':root', 'color-', THEME_COLORS.dark),
    createRule(':root', '', MATERIAL_COLORS),
    createArtworkRule(emitFile),
    ...SCENES.map((scene) => createSceneRule(scene, emitFile)),
    ...(await Promise.all([...patternNames].map((name) => createPatternRule(name, emitFile)))),
    ...CARD_COLORS.map((color, index) =>
      createRule(`[data-card-color=${color}]`, 'card-', { ...CARD_PALETTES[color], index }),
    ),
    ...DOOR_SHAPES.map((shape, index) => createRule(`[data-shape=${shape}]`, 'shape-', { index })),
  ].join('');
}
