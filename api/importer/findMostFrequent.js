import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

/** Returns the most frequent of `values` (the smallest on a tie), or undefined when it is empty. */
export function findMostFrequent(values) {
  const countsByValue = countBy(values);
  return maxBy(sortBy([...new Set(values)]), (value) => countsByValue[value]);
}
