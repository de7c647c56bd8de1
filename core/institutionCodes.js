export const INSTITUTION_KINDS = ['school', 'class', 'center'];

export const DISABILITY_TYPES = [
  'visual',
  'hearing',
  'intellectual',
  'physical',
  'emotional',
  'autism',
  'communication',
  'learning',
  'health',
  'developmental',
];

/** The `category` codes of a class. */
export const SCHOOL_LEVELS = ['kindergarten', 'elementary', 'middle', 'high'];

/** The `category` codes of a center. */
export const CENTER_CATEGORIES = ['provincial', 'district'];

/** The `category` of every special school. */
export const SPECIAL_SCHOOL_CATEGORY = 'special school';

export const OWNERSHIP_TYPES = ['national', 'public', 'private'];
