const plugin = require('tailwindcss/plugin');
const {FONT_FAMILIES, FORM_MAX_WIDTH, THEME_COLORS} = require('./src/config/theme.ts');

function toRgbChannels(hexColor) {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function toCssVariables(colors) {
  return Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, toRgbChannels(color)]));
}

const tokenColors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(token => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings select a Manrope family instead of a weight.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {transparent: 'transparent', ...tokenColors},
    extend: {
      fontFamily: FONT_FAMILIES,
      maxWidth: {form: `${FORM_MAX_WIDTH}px`},
    },
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({':root': toCssVariables(THEME_COLORS.light), '.dark:root': toCssVariables(THEME_COLORS.dark)}),
    ),
  ],
};
