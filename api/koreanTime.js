/** Korea has no daylight saving time. */
const KOREA_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Formats `date` as "2026-05-01 09:30" in Korea Standard Time. */
export function formatKoreanDateTime(date) {
  const isoText = new Date(date.getTime() + KOREA_UTC_OFFSET_MS).toISOString();
  return isoText.slice(0, 'YYYY-MM-DDThh:mm'.length).replace('T', ' ');
}

/** Formats `date` as "2026-05-01" in Korea Standard Time. */
export function formatKoreanDate(date) {
  return formatKoreanDateTime(date).split(' ')[0];
}
