const { readFileSync } = require('node:fs');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwindcss = require('tailwindcss');

const STYLESHEET_PATH = 'src/global.css';

/** Compiles the Tailwind classes to the native styles that Metro would emit. */
module.exports = async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const { css } = await postcss([tailwindcss('tailwind.config.js')]).process(
    readFileSync(STYLESHEET_PATH),
    { from: STYLESHEET_PATH },
  );
  process.env.COMPILED_NATIVE_STYLES = JSON.stringify(
    cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
  );
};
