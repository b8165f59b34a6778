const path = require('node:path');
const nativewindPreset = require('nativewind/preset');
const { controlHeights, palette, radii } = require('./constants/theme');

const convertToPixels = tokens =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, `${value}px`]),
  );

module.exports = {
  content: ['App.jsx', '{screens,components,navigation}/**/*.{js,jsx}'].map(
    pattern => path.join(__dirname, pattern),
  ),
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...palette, transparent: 'transparent' },
    extend: {
      borderRadius: convertToPixels(radii),
      spacing: convertToPixels(controlHeights),
    },
  },
};
