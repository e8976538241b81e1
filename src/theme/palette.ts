// Colours in two tiers: private ramps, and the roles that screens use.

const gray = {
  0: '#FFFFFF',
  50: '#F2F3F5',
  75: '#F1F2F4',
  100: '#E4E6E9',
  250: '#B9BDC4',
  325: '#A3A7AE',
  350: '#9CA1A9',
  450: '#83888F',
  475: '#7C828A',
  540: '#686C73',
  550: '#676C73',
  650: '#52565C',
  750: '#383C41',
  825: '#292C30',
  875: '#1E2124',
  900: '#191B1D',
  925: '#151719',
  1000: '#000000',
};
const jade = {
  50: '#E8F6F3',

  350: '#45C4B0',
  600: '#08786A',

  850: '#11302C',
  925: '#06211D',
};
const rust = { 50: '#FDF0ED', 300: '#FF8F7D', 600: '#B92D1E', 850: '#3A1C18', 925: '#2B0A05' };
const gold = { 200: '#FFDD70', 300: '#FFC928', 650: '#846400' };

const light = {
  page: gray[0],
  raised: gray[0],
  sunken: gray[50],
  rule: gray[100],
  outline: gray[450],
  ink: gray[900],
  inkSoft: gray[650],
  inkFaint: gray[550],
  action: jade[600],
  actionWash: jade[50],
  onAction: gray[0],
  alert: rust[600],
  alertWash: rust[50],
  onAlert: gray[0],
  starFill: gold[300],
  starInk: gold[650],
  backdrop: gray[1000],
  switchThumb: gray[0],
  tone1: '#C8143C',
  tone2: '#AD5700',
  tone3: '#357A0B',
  tone4: '#1D5FD6',
  toneNeutral: gray[540],
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  page: gray[925],
  raised: gray[875],
  sunken: gray[825],
  rule: gray[750],
  outline: gray[475],
  ink: gray[75],
  inkSoft: gray[250],
  inkFaint: gray[350],
  action: jade[350],
  actionWash: jade[850],
  onAction: jade[925],
  alert: rust[300],
  alertWash: rust[850],
  onAlert: rust[925],
  starFill: gold[300],
  starInk: gold[200],
  backdrop: gray[1000],
  switchThumb: gray[0],
  tone1: '#FF7B8A',
  tone2: '#FFAB45',
  tone3: '#8FD457',
  tone4: '#7DB0FF',
  toneNeutral: gray[325],
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };
