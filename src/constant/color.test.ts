import {hex as getContrastRatio} from 'wcag-contrast';

import {COLORS} from './color';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'surfaceElevated',
    'brandContainer',
    'errorContainer',
    'warningContainer',
  ],
  textSecondary: [
    'background',
    'surface',
    'brandContainer',
    'errorContainer',
    'warningContainer',
  ],
  brand: ['background', 'surfaceElevated'],
  onBrand: ['brand'],
  success: ['background', 'surface'],
  warning: ['background', 'surface', 'warningContainer'],
  error: ['background', 'surface', 'errorContainer'],
  white: ['badge', 'premiumCard', 'premiumCardRing'],
  premiumCardText: ['premiumCard', 'premiumCardRing'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([text, backgrounds]) => backgrounds.map(background => [text, background]),
);

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
