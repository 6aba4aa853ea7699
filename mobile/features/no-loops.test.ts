import { readFileSync, readdirSync } from 'node:fs'
import { dirname, join, relative, sep } from 'node:path'
import { fileURLToPath } from 'node:url'
import { expect, test } from 'vitest'

const root = fileURLToPath(new URL('.', import.meta.url))
const featureOf = (path) => relative(root, path).split(sep)[0]

const uses = new Map()
for (const file of readdirSync(root, { recursive: true })) {
  if (!/(?<!\.test)\.tsx?$/.test(file)) continue
  const path = join(root, file)
  const feature = featureOf(path)
  const imported = readFileSync(path, 'utf8').matchAll(
    /(?:from |import\()'(@\/features\/|(?=\.))([^']+)'/g,
  )
  const others = [...imported]
    .map(([, alias, name]) =>
      featureOf(join(alias ? root : dirname(path), name)),
    )
    .filter((other) => other !== feature)
  uses.set(feature, new Set([...(uses.get(feature) ?? []), ...others]))
}

function loopsFrom(way) {
  return [...(uses.get(way.at(-1)) ?? [])].flatMap((next) => {
    if (next === way[0]) return [...way, next].join(' → ')
    return way.includes(next) ? [] : loopsFrom([...way, next])
  })
}

test('no feature depends on itself through others', () => {
  expect(uses.get('board')).toContain('requests')
  expect([...uses.keys()].flatMap((feature) => loopsFrom([feature]))).toEqual(
    [],
  )
})
