import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { getPriority, tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { forbidden } from '@portal/contract/common-refusals'
import { Refusal } from '@portal/contract/refusal'
import { WorkerFailure, defineWorker } from './workers'

const source = `
  import { forbidden } from '${new URL('../../../packages/contract/src/common-refusals.ts', import.meta.url)}'
  export const reverse = (bytes: Uint8Array) => bytes.reverse()
  export { getPriority } from 'node:os'
  export const pid = () => process.pid
  export const refuse = () => { throw forbidden().at('file').with({ row: 3 }) }
  export const crash = () => process.exit(1)
  export const hoard = (megabytes: number) =>
    Array.from({ length: megabytes }, () => Array(2 ** 17).fill(0.5)).length
`
let folder

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'workers-'))
  await writeFile(join(folder, 'package.json'), '{"type":"module"}')
  await writeFile(join(folder, 'sample.worker.ts'), source)
  await writeFile(
    join(folder, 'stuck.worker.js'),
    'export default { spin() { for (;;); }, answer: () => 42 }',
  )
})
afterAll(() => rm(folder, { recursive: true }))

const worker = (name, caller, settings) =>
  defineWorker({
    name,
    beside: pathToFileURL(join(folder, caller)).href,
    ...settings,
  })

test('passes bytes both ways, and a refusal back intact', async () => {
  const run = worker('sample', 'caller.ts')
  expect([...(await run('reverse', Uint8Array.of(1, 2)))]).toEqual([2, 1])

  const error = await run('refuse').catch((thrown) => thrown)
  expect(error).toBeInstanceOf(Refusal)
  expect(error.status).toBe(403)
  expect(error.toBody('tr')).toEqual(
    forbidden().at('file').with({ row: 3 }).toBody('tr'),
  )
}, 60_000)

test('a crash fails one call and not those that wait', async () => {
  const run = worker('sample', 'caller.ts')
  const [crashed, next] = await Promise.allSettled([run('crash'), run('pid')])
  expect(crashed.reason).toBeInstanceOf(WorkerFailure)
  expect(next.value).not.toBe(process.pid)
  expect(next.status).toBe('fulfilled')
}, 60_000)

test('a call past the heap cap fails alone', async () => {
  const run = worker('sample', 'caller.ts', { heapMegabytes: 64 })
  const calls = await Promise.allSettled([run('hoard', 256), run('hoard', 8)])
  expect(calls[0].reason).toBeInstanceOf(WorkerFailure)
  expect(calls[0].reason.timedOut).toBe(false)
  expect(calls[1].value).toBe(8)
}, 60_000)

test('a call that is no longer wanted at its turn is not run', async () => {
  const run = worker('sample', 'caller.ts')
  const giveUp = () => {
    throw new Error('gone')
  }
  await expect(run('crash', undefined, giveUp)).rejects.toThrow('gone')
})

test('a built worker that hangs is killed and replaced', async () => {
  const run = worker('stuck', 'caller.js')
  await run('answer')
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const stuck = run('spin').catch((thrown) => thrown)
  await vi.advanceTimersByTimeAsync(60_000)
  vi.useRealTimers()
  expect(await stuck).toMatchObject({ timedOut: true })
  expect(await run('answer')).toBe(42)
}, 60_000)

test('an idle process ends', async () => {
  const pid = await worker('sample', 'caller.ts', { idleMs: 10 })('pid')
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), 30_000)
}, 60_000)

test('runs at a lower priority than the server', async () => {
  const run = worker('sample', 'caller.ts')
  expect(await run('getPriority')).toBeGreaterThan(getPriority())
}, 60_000)
