export const RADIUS_OPTIONS_KM = [1, 3, 5, 10];
export const THEME_OPTIONS = ['system', 'light', 'dark'];
export const LANGUAGE_OPTIONS = ['system', 'ko', 'en'];
