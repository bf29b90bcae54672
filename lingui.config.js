const fs = require('node:fs');
const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: fs.readdirSync(`${__dirname}/locale`),
  fallbackLocales: { default: 'en' },
  format: formatter({ lineNumbers: false }),
  catalogs: [
    {
      path: '<rootDir>/locale/{locale}/messages',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*'],
    },
    {
      path: '<rootDir>/locale/{locale}/server',
      include: ['<rootDir>/server/src'],
      exclude: ['**/*.test.*'],
    },
  ],
};
