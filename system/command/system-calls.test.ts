import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { formOf } from '#/testing/http-caller'
import { COMMAND } from '#/testing/server-process'
import { must, openOffice } from '../support/calls'
import { doMainJob } from '../support/main-job'
import { canRun, newDataDir, scratchFolder, serve } from '../support/scratch'
import { somePdf } from '../support/workload'

/** The system calls of the server and its workers, while `work` runs. */
async function trace(calls, work) {
  const log = join(scratchFolder(), 'trace')
  // With -D the server stays our own child, and strace ends with it.
  const strace = [
    'strace',
    '-D',
    '-f',
    '--seccomp-bpf',
    '-qq',
    '-yy',
    '-o',
    log,
  ]
  const server = await serve({ DATA_DIR: newDataDir() }, [
    ...[...strace, '-e', `trace=${calls}`],
    ...[...COMMAND, 'serve'],
  ])
  await work(server.origin)
  await server.stop()
  return readFileSync(log, 'utf8').split('\n')
}

describe.runIf(canRun('strace', '-D', '-f', '--seccomp-bpf', 'true'))(
  'seen by strace',
  () => {
    test('an upload is acknowledged after its file, its folder and its commit reach fsync', async () => {
      const lines = await trace(
        'fsync,fdatasync,write,writev',
        async (origin) => {
          const { token, clientIds } = await openOffice(origin)
          const fields = { category: 'invoice', client_id: clientIds[0] }
          const body = formOf(fields, ['a.pdf', somePdf(1000)])
          await must(origin, { line: 'POST /documents', token, body })
        },
      )

      let position = -1
      for (const step of [
        /fsync\(\d+<.*\/files\/staging\/[\w-]+>/,
        /fsync\(\d+<.*\/files\/[\w-]{36}\/\w\w>/,
        /fdatasync\(\d+<.*\/pg_wal\//,
        /HTTP\/1\.1 201/,
      ]) {
        position = lines.findIndex((line, i) => i > position && step.test(line))
        expect(position, String(step)).toBeGreaterThan(-1)
      }
    })

    test('neither the server nor a worker contacts any host', async () => {
      const lines = await trace('connect,bind,sendto,sendmmsg', doMainJob)
      const internet = lines.filter((line) => line.includes('AF_INET'))
      // Its own listening shows that the trace would see an address.
      expect(internet).not.toEqual([])
      expect(internet.filter((line) => !line.includes(' bind('))).toEqual([])
    })
  },
)
