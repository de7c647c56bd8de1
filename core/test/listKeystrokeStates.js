import { assemble, disassemble } from 'es-hangul';

/** Returns the content of a text field after each keystroke of `text` on a 두벌식 keyboard. */
export function listKeystrokeStates(text) {
  const keys = [...disassemble(text)];
  return keys.map((_key, index) => assemble(keys.slice(0, index + 1)));
}
