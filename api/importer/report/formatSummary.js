import { hasCoordinates } from '@baeumgil/core';
import countBy from 'lodash/countBy.js';

import { PROBLEM_DESCRIPTIONS } from './createReport.js';

const COUNT_WIDTH = 7;

const GROUP_PREDICATES = {
  'special schools': ({ kind }) => kind === 'school',
  'schools with special classes': ({ kind, category }) =>
    kind === 'class' && category !== 'kindergarten',
  'kindergartens with special classes': ({ category }) => category === 'kindergarten',
  'support centres': ({ kind }) => kind === 'center',
};

function formatCountLine(count, text) {
  return `${String(count).padStart(COUNT_WIDTH)}  ${text}`;
}

/** Formats the institution counts and the number of problems of each type. */
export function formatSummary({ institutions, problems }) {
  const groupLines = Object.entries(GROUP_PREDICATES).map(([label, isInGroup]) => {
    const group = institutions.filter(isInGroup);
    const locatedCount = group.filter(hasCoordinates).length;
    return formatCountLine(group.length, `${label} (${locatedCount} with coordinates)`);
  });
  const problemLines = Object.entries(countBy(problems, 'type')).map(([type, count]) =>
    formatCountLine(count, `${PROBLEM_DESCRIPTIONS[type]} [${type}]`),
  );
  return [
    `Institutions: ${institutions.length}`,
    ...groupLines,
    `Problems: ${problems.length}`,
    ...problemLines,
  ].join('\n');
}
