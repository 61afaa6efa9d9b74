const {colors} = require('./src/constants/colors');
const {fonts} = require('./src/constants/fonts');

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android selects a font file by family name, so `font-bold` sets a family, not a weight.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {...colors, transparent: 'transparent'},
    fontFamily: fonts,
    fontSize: {
      '2xs': ['12px', '16px'],
      xs: ['13px', '18px'],
      sm: ['14px', '20px'],
      md: ['15px', '22px'],
      base: ['16px', '24px'],
      lg: ['18px', '26px'],
      xl: ['20px', '28px'],
      '2xl': ['24px', '32px'],
      '3xl': ['32px', '40px'],
      '4xl': ['40px', '48px'],
      '5xl': ['52px', '62px'],
      '6xl': ['76px', '88px'],
      '7xl': ['116px', '132px'],
    },
  },
};
