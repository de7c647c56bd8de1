import { publishNotice } from '../notices/publishNotice.js';

/** Builds the draft of a notice for Seoul; `overrides` replace its fields. */
export function buildNoticeDraft(overrides) {
  return { regionCodes: ['11'], title: '배치 안내', body: '서류를 제출해 주세요.', ...overrides };
}

/** Publishes one notice for Seoul per title, in order, and returns the notices. */
export async function publishTitles(pool, ...titles) {
  const notices = [];
  for (const title of titles) {
    const publication = await publishNotice(pool, buildNoticeDraft({ title }));
    notices.push(...publication.notices);
  }
  return notices;
}

export function getTitles(feedPage) {
  return feedPage.notices.map((notice) => notice.title);
}
