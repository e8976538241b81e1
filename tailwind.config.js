const { PALETTES } = require('./src/theme/palette');

const roleColors = Object.keys(PALETTES.light).map(role => [role, `var(--${role})`]);

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: { colors: { transparent: 'transparent', ...Object.fromEntries(roleColors) } },
};
