const { light } = require('./src/theme/palette.json');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeProvider sets these variables for the scheme and the agency: no `dark:` classes needed.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      regular: ['PublicSans-Regular', 'sans-serif'],
      semibold: ['PublicSans-SemiBold', 'sans-serif'],
      bold: ['PublicSans-Bold', 'sans-serif'],
      extrabold: ['PublicSans-ExtraBold', 'sans-serif'],
    },
    fontSize: {
      caption: ['12px', '16px'],
      small: ['14px', '20px'],
      body: ['16px', '23px'],
      section: ['18px', '24px'],
      title: ['22px', '28px'],
      display: ['30px', '36px'],
    },
    extend: { borderRadius: { card: '18px', field: '14px' }, maxWidth: { column: '640px' } },
  },
};
