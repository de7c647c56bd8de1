/** A failure that the operator can fix; the command line prints its message without a stack. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
