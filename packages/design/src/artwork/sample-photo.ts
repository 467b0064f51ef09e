import { getCyclicItem } from '../cyclic-item';
import { drawFir } from './shapes';
import { wrapSvg } from './svg';

const PALETTES = [
  {
    skyTop: '#F7C59F',
    skyBottom: '#EE8B6E',
    sun: '#FFF1CF',
    far: '#B0566B',
    middle: '#6D3B5E',
    near: '#33284A',
  },
  {
    skyTop: '#9CCBE3',
    skyBottom: '#E9F1EC',
    sun: '#FFFFFF',
    far: '#7FA6BD',
    middle: '#4C7D86',
    near: '#24504B',
  },
  {
    skyTop: '#463A78',
    skyBottom: '#E58A8A',
    sun: '#FFE2B0',
    far: '#6B4A86',
    middle: '#3D3166',
    near: '#1E1B3C',
  },
  {
    skyTop: '#F3DFA9',
    skyBottom: '#F5B971',
    sun: '#FFFBEA',
    far: '#B7A35B',
    middle: '#6F8447',
    near: '#35502F',
  },
];

/** A landscape that is cropped to `width` x `height`, for demos and empty photo frames. */
export function drawSamplePhoto(variant: number, width = 300, height = 300): string {
  const { skyTop, skyBottom, sun, far, middle, near } = getCyclicItem(PALETTES, variant);
  return wrapSvg(
    '0 0 300 300',
    `<defs><linearGradient id="sky-${variant}" x1="0" y1="0" x2="0" y2="0.7">
      <stop offset="0" stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient></defs>
    <rect width="300" height="300" fill="url(#sky-${variant})"/>
    <circle cx="${90 + ((variant * 67) % 130)}" cy="118" r="36" fill="${sun}" opacity="0.92"/>
    <path d="M0 170L52 118 96 160 150 128 205 172 256 120 300 158V300H0Z" fill="${far}"/>
    <path d="M0 205Q70 165 150 200T300 188V300H0Z" fill="${middle}"/>
    <path d="M0 258Q150 216 300 254V300H0Z" fill="${near}"/>
    ${drawFir(36, 256, 78, near)}${drawFir(268, 254, 60, near)}
    <g fill="${near}">
      <circle cx="141" cy="186" r="7"/><rect x="132" y="194" width="18" height="48" rx="8"/>
      <circle cx="157" cy="192" r="6.5"/><rect x="149" y="199" width="17" height="44" rx="8"/>
    </g>`,
    `width="${width}" height="${height}" preserveAspectRatio="xMidYMid slice"`,
  );
}
