import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect } from 'vitest'
import { formOf } from '#/testing/http-caller'
import { call, listAll, newClient } from './calls'
import { command } from './scratch'
import type { Call, Office } from './calls'

const RETRY_MS = 100

const sha256 = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex')

export const somePdf = (size: number): Buffer =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)])

interface Workload {
  /** How many writes were acknowledged, and how many were told to try again. */
  counts: { done: number; unavailable: number }
  /** Resolves once this many more are acknowledged. */
  progress: (count?: number) => Promise<void>
  /** Lets each write in flight get through, then compares the server with what was sent. */
  verify: (settings: NodeJS.ProcessEnv) => Promise<void>
}

/**
 * Uploads, new clients and bulk requests without pause. Like the app, it repeats
 * a write under one Idempotency-Key until some server acknowledges it.
 */
export function startWorkload(
  origins: Array<string>,
  { token, clientIds }: Office,
  writers = 6,
): Workload {
  const sent = {
    documents: [] as Array<string>,
    clients: [] as Array<string>,
    requests: [] as Array<string>,
  }
  const counts = { done: 0, unavailable: 0 }
  const surprises: Array<string> = []
  let running = true

  function nextWrite(key: string): Call {
    const kind = randomInt(4)
    if (kind === 0) {
      sent.clients.push(key)
      return { line: 'POST /clients', body: newClient(key) }
    }
    if (kind === 1) {
      sent.requests.push(...clientIds.map((id) => `${key} ${id}`))
      const body = { client_ids: clientIds, category: 'invoice', note: key }
      return { line: 'POST /requests', body }
    }
    const bytes = somePdf(randomInt(200_000))
    sent.documents.push(`${key}.pdf ${sha256(bytes)}`)
    const fields = { category: 'invoice', client_id: clientIds[0] }
    return {
      line: 'POST /documents',
      body: formOf(fields, [`${key}.pdf`, bytes]),
    }
  }

  async function deliver(write: Call): Promise<void> {
    for (; ; await sleep(RETRY_MS)) {
      const origin = origins[randomInt(origins.length)] ?? ''
      const answer = await call(origin, write).catch(() => undefined)
      if (!answer) continue
      if (answer.status === 503 && answer.headers.has('retry-after')) {
        counts.unavailable += 1
        continue
      }
      if (answer.status === 201) counts.done += 1
      else surprises.push(`${write.line}: ${answer.status} ${answer.bytes}`)
      return
    }
  }

  const loops = Array.from({ length: writers }, async () => {
    while (running) {
      const key = randomUUID()
      await deliver({ ...nextWrite(key), token, key })
    }
  })

  return {
    counts,
    async progress(count = 20) {
      const goal = counts.done + count
      await expect.poll(() => counts.done).toBeGreaterThanOrEqual(goal)
    },
    async verify(settings) {
      running = false
      await Promise.all(loops)
      expect(surprises).toEqual([])

      const list = (path: string): ReturnType<typeof listAll> =>
        listAll(origins.at(-1) ?? '', token, path)
      const stored = {
        documents: (await list('/documents')).map(
          (d) => `${d.file_name} ${d.sha256}`,
        ),
        clients: (await list('/clients'))
          .filter(({ id }) => !clientIds.includes(id))
          .map(({ name }) => name),
        requests: (await list('/requests')).map(
          (r) => `${r.note} ${r.client_id}`,
        ),
      }
      for (const kind of ['documents', 'clients', 'requests'] as const) {
        expect(stored[kind].sort()).toEqual(sent[kind].sort())
      }
      expect(await command(settings, 'check')).toEqual({
        code: 0,
        output: `Checked ${sent.documents.length} files: 0 missing, 0 damaged.\n`,
      })
      console.log(`${counts.done} writes, each stored exactly once`)
    },
  }
}
