import { OperatorError } from '../OperatorError.js';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 2000;

function normalizeField(fieldName, rawText, maxLength) {
  const text = rawText.toWellFormed().normalize('NFC').replace(/\r\n?/g, '\n').trim();
  const characterCount = [...text].length;
  if (characterCount === 0) throw new OperatorError(`The ${fieldName} is empty.`);
  if (characterCount > maxLength) {
    throw new OperatorError(
      `The ${fieldName} has ${characterCount} characters; the limit is ${maxLength}.`,
    );
  }
  if (/(?![\n\t])\p{Control}/u.test(text)) {
    throw new OperatorError(`The ${fieldName} contains a control character.`);
  }
  // Node decodes an argument from a CP949 terminal or script to replacement characters.
  if (text.includes('\uFFFD')) throw new OperatorError(`The ${fieldName} is not UTF-8 text.`);
  return text;
}

/** Returns `{title, body}` trimmed, in NFC and with LF line ends, or throws an OperatorError. */
export function normalizeNoticeText(draft) {
  const title = normalizeField('title', draft.title, MAX_TITLE_LENGTH);
  if (title.includes('\n')) throw new OperatorError('The title must be a single line.');
  return { title, body: normalizeField('body', draft.body, MAX_BODY_LENGTH) };
}
