import { createI18n } from '../../locales/createI18n.js';
import { formatRecentDate } from '../dateText.js';

test.each([
  ['ko', '2027-01-09T09:10', '오전 9:10'],
  ['ko', '2027-01-08T23:59', '어제'],
  ['ko', '2027-01-02T12:00', '1월 2일'],
  ['ko', '2026-12-22T12:00', '2026년 12월 22일'],
  ['en', '2027-01-09T09:10', '9:10 am'],
  ['en', '2026-12-22T12:00', '22 Dec 2026'],
])(
  'on 2027-01-09, formatRecentDate in "%s" shows %s as "%s"',
  (languageCode, localTime, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-01-09T12:00') });

    expect(formatRecentDate(createI18n(languageCode), localTime)).toBe(expectedText);
  },
);
