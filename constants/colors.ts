import type { MediaType } from '@/lib/api.gen';

export const lightPalette = {
  background: '#FFFFFF',
  surface: '#FAF7FA',
  card: '#FFFFFF',
  fill: '#F3EDF3',
  border: '#E3D8E3',
  text: '#1E1E2E',
  secondaryText: '#745572',
  accent: '#5B1A57',
  onAccent: '#FFFFFF',
  today: '#C92F58',
  error: '#C92F58',
  warning: '#9A5600',
  success: '#0C6E36',
  movie: '#B8234C',
  tv: '#1D5FD1',
  album: '#0C6E36',
  game: '#6D3FE0',
  book: '#9A5600',
  onArtwork: '#FFFFFF',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#1E1E2E',
  surface: '#2A2A3E',
  card: '#2A2A3E',
  fill: '#32324A',
  border: '#3D3D56',
  text: '#FAF7FA',
  secondaryText: '#C8B4C7',
  accent: '#E9A8E4',
  onAccent: '#3D0F3A',
  today: '#FF95AA',
  error: '#FF95AA',
  warning: '#FBC55F',
  success: '#6EE7A0',
  movie: '#FF95AA',
  tv: '#8DB8FF',
  album: '#6EE7A0',
  game: '#C0A9FF',
  book: '#FBC55F',
  onArtwork: '#FFFFFF',
};

/** The translucent background behind text of `colorName`: 9% in light mode, 16% in dark mode. */
export function getTint(palette: Palette, colorName: ColorName): string {
  return palette[colorName] + (palette === darkPalette ? '29' : '17');
}

// The colors below are the same in light and dark mode.

export const dotColors: Record<MediaType, string> = {
  movie: '#FF6584',
  tv: '#3B82F6',
  album: '#22C55E',
  game: '#8B5CF6',
  book: '#F59E0B',
};

export const swipeActionColors = {
  complete: '#0F7A3D',
  neutral: '#745572',
  destructive: '#C92F58',
};

export const overlayColors = {
  darkControl: 'rgba(20, 12, 24, 0.55)',
  lightControl: 'rgba(255, 255, 255, 0.2)',
};

export const shadows = {
  artwork: '0 8px 20px rgba(0, 0, 0, 0.3)',
  control: '0 1px 3px rgba(0, 0, 0, 0.18)',
  floating: '0 4px 14px rgba(61, 15, 58, 0.3)',
};

export const gradients = {
  /** Lighter at the top, where Detail has no text. */
  headerScrim: ['rgba(20, 12, 24, 0.38)', 'rgba(20, 12, 24, 0.84)'],
  /** Keeps white text at 4.5:1 even over a white poster. */
  artworkScrim: ['rgba(20, 12, 24, 0.58)', 'rgba(20, 12, 24, 0.7)'],
  premium: ['#3D0F3A', '#5B1A57', '#A8386B'],
} as const;

export const coverGradients = [
  ['#D6426B', '#4A1042'],
  ['#3B74E0', '#1B1A55'],
  ['#15895A', '#0B3340'],
  ['#8253EC', '#2B1260'],
  ['#C2620C', '#5A1626'],
  ['#0F8397', '#172554'],
  ['#B83CA8', '#31145A'],
  ['#CF4A32', '#43122E'],
] as const;

export const providerColors = ['#6D3FE0', '#C92F58', '#0F7A3D', '#1D5FD1', '#9A5600'] as const;
