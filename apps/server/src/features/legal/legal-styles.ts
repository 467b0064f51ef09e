import { drawSceneIllustration } from '@advent/design/artwork/scene-illustration';
import { drawStarField } from '@advent/design/artwork/star-field';
import { SCENE_THEMES } from '@advent/design/scenes';
import { THEME_COLORS } from '@advent/design/tokens';

export const HEADING_FONT_PATH = '/legal/fraunces.woff2';
export const BODY_FONT_PATH = '/legal/figtree.woff2';

const colors = THEME_COLORS.dark;
const { skyColors, groundColor } = SCENE_THEMES.winter;

export function convertToDataUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const LEGAL_STYLES = `
@font-face { font-family: Fraunces; font-weight: 600; font-display: swap; src: url(${HEADING_FONT_PATH}); }
@font-face { font-family: Figtree; font-weight: 300 900; font-display: swap; src: url(${BODY_FONT_PATH}); }
* { box-sizing: border-box; margin: 0; }
html { color-scheme: dark; background: ${skyColors[0]}; }
body {
  padding: 0 24px 198px;
  color: ${colors.text};
  font: 1.0625rem/1.65 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
  background:
    url("${convertToDataUrl(drawSceneIllustration('winter', groundColor))}") bottom center / 390px 150px repeat-x,
    linear-gradient(${skyColors[0]}, ${colors.background} 60%, ${skyColors[1]});
}
header {
  margin: 0 -24px;
  padding: 56px 24px 32px;
  text-align: center;
  background: url("${convertToDataUrl(drawStarField(390, 180))}") top center / 390px 180px repeat-x;
}
header svg { width: 72px; height: 72px; }
header p { max-width: 28rem; margin: 12px auto 0; color: ${colors.textMuted}; }
h1, h2 { font-family: Fraunces, Georgia, serif; font-weight: 600; line-height: 1.2; }
h1 { margin-top: 8px; font-size: 2.75rem; }
h2 { margin-top: 40px; font-size: 1.4375rem; color: ${colors.primary}; }
main, nav { max-width: 40rem; margin: 0 auto; }
main p { margin-top: 12px; }
ul {
  padding: 4px 20px;
  list-style: none;
  border: 1px solid ${colors.border};
  border-radius: 20px;
  background: ${colors.surface};
}
li { display: flex; gap: 12px; padding: 14px 0; font-weight: 600; line-height: 1.4; }
li + li { border-top: 1px solid ${colors.border}; }
li::before { content: ''; flex: none; width: 14px; height: 14px; margin-top: 0.3em; background: ${colors.primary};
  clip-path: polygon(50% 0, 63% 37%, 100% 50%, 63% 63%, 50% 100%, 37% 63%, 0 50%, 37% 37%); }
a { color: ${colors.primary}; text-underline-offset: 3px; }
a:focus-visible { outline: 2px solid ${colors.text}; outline-offset: 3px; }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 12px; margin-top: 48px; }
nav a { padding: 8px 24px; border: 1px solid ${colors.primary}; border-radius: 24px; font-weight: 600; text-decoration: none; }
nav a[aria-current] { color: ${colors.onPrimary}; background: ${colors.primary}; }
`;
