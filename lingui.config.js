const fs = require('node:fs');
const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: fs.readdirSync(`${__dirname}/locale`),
  fallbackLocales: { default: 'en' },
  // Without origins, moving a message to another file leaves the catalogs unchanged.
  format: formatter({ origins: false }),
  // The default sorts by `message`, which server messages lack: their id is their English text.
  orderBy: 'messageId',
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
