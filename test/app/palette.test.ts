import { PALETTES } from '../../src/theme/palette';

const SURFACES = ['page', 'raised', 'sunken', 'actionWash', 'alertWash'];
const TEXT_ROLES = [
  'ink',
  'inkSoft',
  'inkFaint',
  'action',
  'alert',
  'starInk',
  'tone1',
  'tone2',
  'tone3',
  'tone4',
  'toneNeutral',
];
const PAIRS = [
  ...TEXT_ROLES.flatMap(text => SURFACES.map(surface => [text, surface])),
  ['onAction', 'action'],
  ['onAlert', 'alert'],
  ['page', 'ink'],
];

/** WCAG 2's relative luminance. */
function getLuminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(PALETTES))('every text pair has a contrast of 4.5 in %s', (_, palette) => {
  const weakPairs = PAIRS.filter(
    ([text, surface]) => getContrast(palette[text], palette[surface]) < 4.5,
  );
  expect(weakPairs).toEqual([]);
});
