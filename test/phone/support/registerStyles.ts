import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Replaces global.css, so that class names become native styles as they do on a phone.

setupAllComponents();
registerCSS(process.env.PHONE_CSS, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
