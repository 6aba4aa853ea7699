import { readFileSync, readdirSync } from 'node:fs'
import { dirname, join, relative, sep } from 'node:path'
import { expect, test } from 'vitest'
import { PACKAGE_ROOT } from '#/paths'

const IMPORT = /(?:from |import\()'([@#]\/features\/|(?=\.))([^']+)'/g

/** The other features that each feature in this folder imports. */
function usesIn(root) {
  const featureOf = (path) => relative(root, path).split(sep)[0]
  const uses = new Map()
  for (const file of readdirSync(root, { recursive: true })) {
    if (!/(?<!\.test)\.tsx?$/.test(file)) continue
    const path = join(root, file)
    const feature = featureOf(path)
    const others = [...readFileSync(path, 'utf8').matchAll(IMPORT)]
      .map(([, alias, name]) =>
        featureOf(join(alias ? root : dirname(path), name)),
      )
      .filter((other) => other !== feature)
    uses.set(feature, new Set([...(uses.get(feature) ?? []), ...others]))
  }
  return uses
}

function loopsFrom(uses, way) {
  return [...(uses.get(way.at(-1)) ?? [])].flatMap((next) => {
    if (next === way[0]) return [...way, next].join(' → ')
    return way.includes(next) ? [] : loopsFrom(uses, [...way, next])
  })
}

test.each(['src/features', 'mobile/features'])(
  'nothing in %s depends on itself through others',
  (folder) => {
    const uses = usesIn(join(PACKAGE_ROOT, folder))
    expect(uses.get('board')).toContain('requests')
    expect([...uses.keys()].flatMap((name) => loopsFrom(uses, [name]))).toEqual(
      [],
    )
  },
)
