const {cssNameOf, paint, palettes, radii} = require('./src/components/ui/theme/tokens');

const themedColors = Object.keys(palettes.light)
  .map(cssNameOf)
  .map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that only our tokens exist as classes.
    colors: {
      transparent: 'transparent',
      white: paint.white,
      black: paint.black,
      ...Object.fromEntries(themedColors),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
