module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [
      // A message that is not in a catalog yet then shows in English, not as its id.
      ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    ],
  };
};
