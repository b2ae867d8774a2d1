const palette = require('./src/shared/theme/palette.json');

const colors = Object.fromEntries(Object.keys(palette.light).map(name => [name, `var(--${name})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { input: '12px', button: '14px', card: '16px', panel: '20px' },
    },
  },
};
