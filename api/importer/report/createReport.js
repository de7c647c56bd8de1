/** Each problem type with what it means for the dataset, in the order of the report. */
export const PROBLEM_DESCRIPTIONS = {
  'malformed-row': 'Row skipped: its fields cannot be read',
  'invalid-address': 'Row skipped: the address names no region and district',
  'duplicate-row': 'Row skipped: another row describes the same institution',
  'unmatched-row': 'Row joined to no school',
  'matched-by-name': 'Class count joined by name, because the school code has changed',
  'unused-correction': 'Correction not applied',
  'missing-year': 'File name has no year, so the statistics show none',
  'district-without-center': 'No support centre serves the district',
  'center-without-district': 'Local support centre serves no district',
  'missing-coordinates': 'Listed without a map pin',
  'invalid-coordinates': 'Coordinates discarded: outside Korea or far from the district',
  'replaced-coordinates': 'Coordinates replaced by the distant point of the location file',
  'invalid-phone': 'Phone discarded: not dialable, or an area code foreign to the district',
  'invalid-fax': 'Fax discarded: not dialable, or an area code foreign to the district',
  'invalid-homepage': 'Homepage discarded: not an http(s) URL',
  'missing-disability-area': 'Special school listed without a disability area',
  'missing-class-count': 'Not listed: the number of special classes is unknown',
};

/** Collects the problems of one build. */
export function createReport() {
  const problems = [];
  return {
    /** `subject` is a record or a candidate; `value` is the offending text or a detail. */
    add(type, { id, name, address, fileName, lineNumber }, value = '') {
      problems.push({ type, id, name, address, fileName, lineNumber, value });
    },
    listProblems() {
      return Object.keys(PROBLEM_DESCRIPTIONS).flatMap((type) =>
        problems.filter((problem) => problem.type === type),
      );
    },
  };
}
