/** A fault that the operator can mend. The CLI prints its message alone, without a stack. */
export class OperatorError extends Error {}
