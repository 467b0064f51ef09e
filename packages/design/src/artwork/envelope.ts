import { drawStar } from './shapes';
import { wrapSvg } from './svg';

export const ENVELOPE_VIEW_BOX = '0 0 300 200';

/** Separate fragments, so that the flap and the seal can be animated. */
export const ENVELOPE_PARTS = {
  body: `<rect width="300" height="200" rx="10" fill="#F7ECD6"/>
    <path d="M3 197L120 92M297 197L180 92" stroke="#DFCDA9" stroke-width="1.5"/>
    <path d="M2 8L138 112q12 8 24 0L298 8Z" fill="#000" opacity="0.09"/>`,
  flap: '<path d="M10 0H290q12 2 6 9L162 106q-12 8 -24 0L4 9q-6 -7 6 -9Z" fill="#FFF8E8"/>',
  seal: `<path d="M150 78c12 -3 22 4 26 12s4 22 -3 31s-21 14 -32 9s-20 -14 -19 -27s14 -24 28 -25Z" fill="#A62639"/>
    <circle cx="150" cy="105" r="19" fill="none" stroke="#7E1A2B" stroke-width="2"/>${drawStar(150, 106, 11, '#E8B85C')}`,
};

/** The caller overlays the label as text, centered at 82% of the height. */
export function drawEnvelope(): string {
  return wrapSvg(ENVELOPE_VIEW_BOX, ENVELOPE_PARTS.body + ENVELOPE_PARTS.flap + ENVELOPE_PARTS.seal);
}
