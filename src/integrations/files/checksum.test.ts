import { expect, test, vi } from 'vitest'
import { finishHash } from './checksum'

vi.mock('../workers/worker-file', () => ({
  workerFile: () => ({
    filename: 'unused.js',
    execArgv: ['--import', 'data:text/javascript,throw new Error("no thread")'],
  }),
}))

test('a checksum fails with the cause when its thread cannot start, each time', async () => {
  await expect(finishHash('a')).rejects.toThrow('no thread')
  await expect(finishHash('b')).rejects.toThrow('no thread')
})
