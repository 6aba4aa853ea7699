/** Something that whoever runs the server can mend. Shown as one sentence, with no stack. */
export class OperatorError extends Error {}

/** For `.catch`: says what failed, with the cause in brackets. */
export function failing(what: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof OperatorError) throw error
    const { message, code, cause } = error as NodeJS.ErrnoException
    const reason = cause instanceof Error ? cause.message : message || code
    throw new OperatorError(`${what} (${reason}).`)
  }
}
