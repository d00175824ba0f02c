import { darkTheme, lightTheme } from './themes';

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);

  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_themeName, { colors, tones }) => {
  it.each(Object.entries(tones))(
    'gives %s text a contrast of 4.5',
    (_tone, { color, container }) => {
      expect(getContrast(color, container)).toBeGreaterThanOrEqual(4.5);
      expect(getContrast(color, colors.surface)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
