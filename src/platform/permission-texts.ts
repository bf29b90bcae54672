/**
 * iOS shows this in its own prompt, so app.config.ts copies each translation into the build. The
 * comment marks it for extraction, because the configuration is loaded without Lingui's macros.
 */
export const PHOTOS_PERMISSION_TEXT = /*i18n*/ {
  id: 'Yonkoma uses the photos and videos you choose in your Library and posts.',
};
