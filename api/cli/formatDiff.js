import { INSTITUTION_KINDS } from '@baeumgil/core';

import { formatInstitution } from './formatInstitution.js';

/** A first publication adds over 9,000 institutions, which would scroll the summary away. */
export const MAX_SECTION_ENTRY_COUNT = 20;

function formatChange({ previous, next, fields }) {
  const formatValue = (value) => JSON.stringify(value ?? null);
  const fieldLines = fields.map(
    (field) => `${field}: ${formatValue(previous[field])} → ${formatValue(next[field])}`,
  );
  return [formatInstitution(next), ...fieldLines].join('\n      ');
}

function formatKindSummary(diff, kind) {
  const countKind = (institutions) => institutions.filter((entry) => entry.kind === kind).length;
  return (
    `${kind}: ${countKind(diff.added)} added, ` +
    `${countKind(diff.changed.map(({ next }) => next))} changed, ` +
    `${countKind(diff.removed)} removed, ${countKind(diff.unchanged)} unchanged`
  );
}

/** Formats the result of `diffInstitutions`: the differing entries, then counts per kind. */
export function formatDiff(diff, { isVerbose }) {
  function formatSection(heading, entries, formatEntry) {
    if (entries.length === 0) return [];
    const visibleEntries = isVerbose ? entries : entries.slice(0, MAX_SECTION_ENTRY_COUNT);
    const hiddenCount = entries.length - visibleEntries.length;
    return [
      `${heading} (${entries.length}):`,
      ...visibleEntries.map((entry) => `  ${formatEntry(entry)}`),
      ...(hiddenCount > 0 ? [`  … and ${hiddenCount} more (--verbose lists all)`] : []),
    ];
  }

  return [
    ...formatSection('Added', diff.added, formatInstitution),
    ...formatSection('Changed', diff.changed, formatChange),
    ...formatSection('Removed', diff.removed, formatInstitution),
    ...INSTITUTION_KINDS.map((kind) => formatKindSummary(diff, kind)),
  ].join('\n');
}
