const colors = require('./config/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so font-bold selects a family and never a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    fontSize: {
      hero: ['32px', '40px'],
      stat: ['28px', '36px'],
      title: ['24px', '32px'],
      greeting: ['20px', '28px'],
      section: ['18px', '24px'],
      body: ['16px', '22px'],
      // A line height misplaces the caret of a single-line input on iOS.
      input: '16px',
      label: ['14px', '20px'],
      caption: ['12px', '16px'],
      tab: ['10px', '14px'],
    },
    extend: {
      // Outside `extend`, NativeWind's preset would replace `sans` with the system font on a phone.
      fontFamily: {
        sans: ['PlusJakartaSans_400Regular'],
        medium: ['PlusJakartaSans_500Medium'],
        semibold: ['PlusJakartaSans_600SemiBold'],
        bold: ['PlusJakartaSans_700Bold'],
      },
      borderRadius: { thumbnail: '12px', control: '16px', sheet: '24px' },
      maxWidth: { page: '640px', wide: '1200px' },
    },
  },
};
