/** Joins the non-empty `parts` for display. */
export function joinVisibleParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` for an accessibility label. */
export function joinSpokenParts(parts) {
  return parts.filter(Boolean).join(', ');
}

/** Puts each of the non-empty `parts` on its own line. */
export function joinLines(parts) {
  return parts.filter(Boolean).join('\n');
}
