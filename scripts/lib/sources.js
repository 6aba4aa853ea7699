import { createHash } from 'node:crypto'
import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { root } from './run.js'

const NOT_SOURCE =
  /^(node_modules|dist|android|ios|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/

/**
 * The files at or under a path of the repository.
 * @param {string} path
 * @param {RegExp} [skipped] names to leave out
 * @returns {string[]}
 */
export function filesUnder(path, skipped = NOT_SOURCE) {
  if (!statSync(join(root, path)).isDirectory()) return [path]
  return readdirSync(join(root, path))
    .filter((name) => !skipped.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skipped))
}

/**
 * Runs `build` unless `output` was built from these very sources.
 * @param {string} output
 * @param {string[]} sources
 * @param {() => Promise<void>} build
 * @returns {Promise<void>}
 */
export async function buildIfChanged(output, sources, build) {
  const hash = createHash('sha256')
  for (const file of sources.flatMap((path) => filesUnder(path))) {
    hash.update(file).update(readFileSync(join(root, file)))
  }
  const digest = hash.digest('hex')
  const stamp = join(root, output, '.sources')

  // Commands that start together take turns, and the second finds the work done.
  const { waitForLock } = (await import('fs-native-extensions')).default
  mkdirSync(join(root, '.cache'), { recursive: true })
  const lock = openSync(join(root, '.cache/build.lock'), 'a')
  await waitForLock(lock)
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
    rmSync(join(root, output), { recursive: true, force: true })
    await build()
    writeFileSync(stamp, digest)
  }
  closeSync(lock)
}
