/** The text that a syllable may stand for in an abbreviated name. */
const EXPANSION_PATTERNS = new Map([
  ['초', '초(?:등학교?)?'], // 부평초병설, 부평초교
  ['중', '중(?:학교?)?'],
  ['고', '고(?:등학교?)?'],
  ['등', '등(?:학교)?'], // 부평초등병설
  ['여', '여자?'], // 여중, 여고, 여상
  ['공', '공업?'],
  ['상', '상업?'],
  ['농', '농업?'],
  ['과', '과학?'],
  ['예', '예술?'],
  ['체', '체육?'],
  ['외', '외(?:국어)?'],
  ['교', '교육?'], // 교대
  ['사', '(?:사범?|대학교사범)'], // 서울사대
  ['대', '대(?:학교?(?:사범대학|..(?=부설))?)?'], // 전주교대부초 is 전주교육대학교전주부설초등학교
  ['부', '부[설속]?'], // 부초, 부중, 부고
]);

/** Returns the pattern of one normalized character: itself, or a word that it abbreviates. */
export function getExpansionPattern(character) {
  return EXPANSION_PATTERNS.get(character) ?? character;
}

/** Builds the pattern of normalized `text` in which 여중 also matches 여자중, and so on. */
export function buildAbbreviationPattern(text) {
  return Array.from(text, getExpansionPattern).join('');
}
