import type { CardColor } from '@advent/domain/options';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceVariant: string;
  text: string;
  textMuted: string;
  border: string;
  primary: string;
  onPrimary: string;
  success: string;
  danger: string;
  notice: string;
  onNotice: string;
}

export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = {
  light: {
    background: '#FBF5E9',
    surface: '#FFFDF8',
    surfaceVariant: '#F4EAD7',
    text: '#2A211C',
    textMuted: '#6B5F55',
    border: '#E8DDC9',
    primary: '#A62639',
    onPrimary: '#FFF8EC',
    success: '#1F5C4B',
    danger: '#A62639',
    notice: '#F7E3B8',
    onNotice: '#2A211C',
  },
  dark: {
    background: '#0C1B2C',
    surface: '#15293F',
    surfaceVariant: '#27435F',
    text: '#FBF1DE',
    textMuted: '#A9B9CB',
    border: '#27405B',
    primary: '#E8B85C',
    onPrimary: '#2A1C08',
    success: '#8FD3B6',
    danger: '#FFA8A8',
    notice: '#213B58',
    onNotice: '#FBF1DE',
  },
};

export interface CardPalette {
  base: string;
  shade: string;
  accent: string;
  text: string;
}

export const CARD_PALETTES: Record<CardColor, CardPalette> = {
  cranberry: { base: '#A62639', shade: '#7E1A2B', accent: '#F6D9A0', text: '#FFF4DF' },
  pine: { base: '#1F5C4B', shade: '#144235', accent: '#BFE0C8', text: '#FFF4DF' },
  midnight: { base: '#24466E', shade: '#18324F', accent: '#E8B85C', text: '#FFF4DF' },
  gold: { base: '#E3B04F', shade: '#C08C2C', accent: '#FFF4DF', text: '#3A2410' },
  blush: { base: '#EDBDB0', shade: '#D59A8C', accent: '#A62639', text: '#6B1624' },
  cream: { base: '#F7ECD6', shade: '#DFCDA9', accent: '#1F5C4B', text: '#17463A' },
};

/** Physical objects have the same colors in both themes. */
export const MATERIAL_COLORS = {
  paper: '#FFFBF1',
  ink: '#2A211C',
  kraft: '#D9B886',
  lamplight: '#FFD98A',
} as const;
