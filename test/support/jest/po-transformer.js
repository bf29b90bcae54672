const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

exports.process = (source, filename) => {
  const catalog = formatter().parse(source, { filename });
  const messages = Object.fromEntries(
    Object.entries(catalog).map(([id, entry]) => [id, entry.translation || entry.message]),
  );
  return { code: createCompiledCatalog('en', messages, { namespace: 'cjs' }).source };
};
