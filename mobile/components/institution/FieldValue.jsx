import { AppText } from '../common/AppText.jsx';

/** The text of a formatted field with its year, or a dash when the value is missing. */
export function FieldValue({ field: { text, yearText }, variant }) {
  return (
    <>
      <AppText variant={variant}>{text ?? '—'}</AppText>
      {yearText && (
        <AppText variant="caption" color="textSecondary">
          {yearText}
        </AppText>
      )}
    </>
  );
}
