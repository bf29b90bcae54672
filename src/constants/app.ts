export const APP_NAME = 'Yonkoma';
