import { readFileSync, readdirSync } from 'node:fs'
import { dirname, join, relative, sep } from 'node:path'
import { expect, test } from 'vitest'
import { PACKAGE_ROOT } from './paths'

const folder = join(PACKAGE_ROOT, 'src/features')
const featureOf = (path) => relative(folder, path).split(sep)[0]

/** Each import of one feature by another, as `[importer, imported]`. */
const imports = readdirSync(folder, { recursive: true })
  .filter((name) => /(?<!\.test|\.separation)\.ts$/.test(name))
  .map((name) => join(folder, name))
  .flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/from '(#\/features\/)?(.+)'/g)]
      .filter(([, aliased, path]) => aliased || path.startsWith('.'))
      .map(([, aliased, path]) => [
        featureOf(file),
        featureOf(join(aliased ? folder : dirname(file), path)),
      ]),
  )
  .filter(([importer, imported]) => importer !== imported)

test('no feature imports one that leads back to it', () => {
  expect(imports).toContainEqual(['documents', 'requests'])
  const looping = readdirSync(folder).filter((feature) => {
    const reached = new Set([feature])
    for (const next of reached) {
      for (const [importer, imported] of imports) {
        if (importer !== next) continue
        if (imported === feature) return true
        reached.add(imported)
      }
    }
    return false
  })
  expect(looping).toEqual([])
})
