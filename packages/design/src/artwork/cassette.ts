import { wrapSvg } from './svg';

/** In the cassette's 340 x 216 coordinates; a reel's diameter is 34. */
export const CASSETTE_REEL_CENTERS = [
  { x: 111, y: 112 },
  { x: 229, y: 112 },
] as const;

/** The caller overlays the label and the reels, so that the reels can rotate. */
export function drawCassette(): string {
  return wrapSvg(
    '0 0 340 216',
    `<rect width="340" height="216" rx="16" fill="#A62639"/>
    <rect x="20" y="18" width="300" height="138" rx="8" fill="#FFFBF1"/>
    <g stroke-width="14">
      <path d="M20 96h300" stroke="#E3B04F"/><path d="M20 112h300" stroke="#D9764A"/><path d="M20 128h300" stroke="#1F5C4B"/>
    </g>
    <rect x="84" y="86" width="172" height="52" rx="26" fill="#2A211C"/>
    <rect x="142" y="100" width="56" height="24" rx="3" fill="#5A4034"/>
    <path d="M70 216l14 -44h172l14 44Z" fill="#7E1A2B"/>
    <path d="M108 198h0.1M140 198h0.1M200 198h0.1M232 198h0.1" stroke="#2A1015" stroke-width="11" stroke-linecap="round"/>
    <path d="M11 11h0.1M329 11h0.1M11 205h0.1M329 205h0.1" stroke="#E8B85C" stroke-width="7" stroke-linecap="round"/>`,
  );
}

export function drawCassetteReel(): string {
  return wrapSvg(
    '-17 -17 34 34',
    `<circle r="17" fill="#FFFBF1"/><circle r="9.5" fill="#2A211C"/>
    <circle r="9" fill="none" stroke="#FFFBF1" stroke-width="4" stroke-dasharray="3.42 6"/>`,
  );
}
