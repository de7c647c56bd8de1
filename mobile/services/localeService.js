import { getLocales } from 'expo-localization';

export const localeService = {
  /** Returns the code of the phone's first language, such as 'ko'. */
  getLanguageCode: () => getLocales()[0].languageCode,
};
