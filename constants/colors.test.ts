import { processColor } from 'react-native';

import {
  darkPalette,
  getTint,
  gradients,
  lightPalette,
  providerColors,
  swipeActionColors,
} from './colors';
import { MEDIA_TYPES } from './media';

/** WCAG 2 level AA for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

const SURFACE_NAMES = ['background', 'surface', 'card'];

const backgroundNamesByTextColor = {
  text: [...SURFACE_NAMES, 'fill'],
  secondaryText: [...SURFACE_NAMES, 'fill'],
  accent: [...SURFACE_NAMES, 'fill'],
  today: SURFACE_NAMES,
  error: SURFACE_NAMES,
  warning: SURFACE_NAMES,
  onAccent: ['accent', 'error', 'today'],
};

const solidPairs = Object.entries(backgroundNamesByTextColor).flatMap(
  ([textName, backgroundNames]) =>
    backgroundNames.map((backgroundName) => [textName, backgroundName]),
);

const tintedPairs = [...MEDIA_TYPES, 'accent', 'warning'].flatMap((textName) =>
  SURFACE_NAMES.map((surfaceName) => [textName, surfaceName]),
);

/** Returns alpha, red, green and blue, each from 0 to 1. */
function parseColor(color: string) {
  return [24, 16, 8, 0].map((shift) => ((Number(processColor(color)) >>> shift) & 0xff) / 0xff);
}

function getLuminance(color: string, underlyingColor = color) {
  const [alpha, ...channels] = parseColor(color);
  const [, ...underlyingChannels] = parseColor(underlyingColor);
  const [red, green, blue] = underlyingChannels
    .map((underlying, index) => channels[index] * alpha + underlying * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `underlyingColor` shows through a translucent `backgroundColor`. */
function getContrastRatio(textColor: string, backgroundColor: string, underlyingColor?: string) {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor, underlyingColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the reference contrast ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, palette) => {
  it.each(solidPairs)('has readable %s on %s', (textName, backgroundName) => {
    const actual = getContrastRatio(palette[textName], palette[backgroundName]);

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(tintedPairs)('has readable %s on its tint over %s', (textName, surfaceName) => {
    const actual = getContrastRatio(
      palette[textName],
      getTint(palette, textName),
      palette[surfaceName],
    );

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each([
    ...new Set([...Object.values(swipeActionColors), ...providerColors, ...gradients.premium]),
  ])('has readable onArtwork on %s', (backgroundColor) => {
    const actual = getContrastRatio(palette.onArtwork, backgroundColor);

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(gradients.artworkScrim)(
  'has readable onArtwork on a white poster under %s',
  (scrimColor) => {
    const actual = getContrastRatio(lightPalette.onArtwork, scrimColor, '#FFFFFF');

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
