/** Picks by `--mode short`, the form that CI runs. */
export function shortOrLong<T>(short: T, long: T): T {
  return process.env.MODE === 'short' ? short : long
}
