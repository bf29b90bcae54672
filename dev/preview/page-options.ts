const parameters = new URLSearchParams(location.search);

/** Query parameters let one bundle serve any dev or test server. */
export const pageOptions = {
  apiUrl: parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  consoleUrl: parameters.get('console') ?? process.env.EXPO_PUBLIC_DEV_CONSOLE_URL,
  /** The app link that launches the app. */
  link: parameters.get('link'),
};
