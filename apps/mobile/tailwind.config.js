const {
  colors,
  fonts,
  gutter,
  radii,
  touchTarget,
  typeScale,
} = require('../../packages/shared/src/design/tokens');

const mapValues = (record, convert) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value)]));
const px = (points) => `${points}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-medium` and the like name a font file, not a weight to synthesise.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: mapValues(fonts, (family) => [family]),
    fontSize: mapValues(typeScale, ({ size, lineHeight }) => [px(size), px(lineHeight)]),
    borderRadius: mapValues(radii, px),
    extend: { spacing: { gutter: px(gutter), touch: px(touchTarget) } },
  },
};
