import type { Scene } from '@advent/domain/options';

export type PatternName =
  | 'stars'
  | 'stripes'
  | 'dots'
  | 'firs'
  | 'plaid'
  | 'snowflakes'
  | 'confetti'
  | 'pennants'
  | 'waves'
  | 'flowers';

export interface SceneTheme {
  label: string;
  /** Gradient stops from the top of the sky to the horizon. */
  skyColors: readonly [string, string];
  /** Foreground color for an illustration at the bottom edge of a screen or card. */
  groundColor: string;
  particles: 'snow' | 'confetti' | 'fireflies';
  patterns: readonly PatternName[];
}

export const SCENE_THEMES: Record<Scene, SceneTheme> = {
  winter: {
    label: 'Winter',
    skyColors: ['#091626', '#1B4068'],
    groundColor: '#F4F1EA',
    particles: 'snow',
    patterns: ['stars', 'stripes', 'dots', 'firs', 'plaid', 'snowflakes'],
  },
  celebration: {
    label: 'Celebration',
    skyColors: ['#14122E', '#4A2C5E'],
    groundColor: '#241A3A',
    particles: 'confetti',
    patterns: ['stars', 'stripes', 'dots', 'pennants', 'plaid', 'confetti'],
  },
  summer: {
    label: 'Summer night',
    skyColors: ['#081C2E', '#1A5262'],
    groundColor: '#0F2E2B',
    particles: 'fireflies',
    patterns: ['stars', 'stripes', 'dots', 'waves', 'plaid', 'flowers'],
  },
};
