import { getLocales } from 'expo-localization';

import { localeService } from '../localeService.js';

jest.mock('expo-localization');

it("returns the code of the phone's first language", () => {
  getLocales.mockReturnValue([
    { languageCode: 'ko', languageTag: 'ko-KR' },
    { languageCode: 'en', languageTag: 'en-US' },
  ]);

  expect(localeService.getLanguageCode()).toBe('ko');
});
