// The browser's route table, in place of expo-router's own (see metro.resolver.js).
//
// With a script for each route, Expo moves all that any two routes share into
// the first load. So there are two parts instead: the way to a home screen,
// and everything else.

const FETCH_REST_AFTER_MS = 2500

const first = require.context(
  '../app',
  true,
  /(_layout|^\.\/(office\/|client\/)?index|sign-in)\.tsx$/,
)
let fetched
const rest = async () => (fetched = (await import('./all-routes')).routes)
// Only for its file names: the modules resolve to nothing.
const names = require.context('..', true, /^\.\/app\/.*\.tsx$/)

export function ctx(name) {
  if (first.keys().includes(name)) return first(name)
  // Given a promise, React shows nothing for 300 ms, even if it settles at once.
  return fetched ? fetched(name) : rest().then((routes) => routes(name))
}
ctx.keys = () => names.keys().map((name) => name.replace('./app/', './'))

// So that the first tap does not wait. If this fails, that tap asks again.
setTimeout(() => rest().catch(() => undefined), FETCH_REST_AFTER_MS)
