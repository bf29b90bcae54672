const { palettes, RADII, toKebabCase } = require('./src/theme/tokens');

/** Values come from the variables that ThemeScope sets, so a theme change needs no rebuild. */
function mapToVariables(prefix, tokens) {
  return Object.fromEntries(
    Object.keys(tokens)
      .map(toKebabCase)
      .map((name) => [name, `var(--${prefix}-${name})`]),
  );
}

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapToVariables('color', palettes.light) },
    borderRadius: { none: '0px', full: '9999px', ...mapToVariables('radius', RADII) },
  },
};
