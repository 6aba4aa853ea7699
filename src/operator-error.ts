/** Something that whoever runs the server can mend. Shown as one sentence, with no stack. */
export class OperatorError extends Error {}
