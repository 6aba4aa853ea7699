import { randomUUID, timingSafeEqual } from 'node:crypto'
import { once } from 'node:events'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { createServer, request } from 'node:http'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import type { IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Report, TaskName } from './tasks'

// Only one process can open the embedded database, so a command asks the running
// server. The way in is a loopback port and a key, both kept in the data folder.

export interface Order {
  task: TaskName
  argument: string
}

const addressFile = (dataDir: string): string => join(dataDir, 'control.json')

/** Resolves to the stop. */
export async function takeOrders(
  dataDir: string,
  carryOut: (order: Order) => Promise<Report>,
): Promise<() => Promise<void>> {
  const key = Buffer.from(randomUUID())
  const server = createServer((call, reply) => {
    const given = Buffer.from(call.headers.authorization ?? '')
    if (given.length !== key.length || !timingSafeEqual(given, key)) {
      return void reply.writeHead(401).end()
    }
    void json(call)
      .then((order) => carryOut(order as Order))
      .catch((error: Error) => ({ lines: [error.message], ok: false }))
      .then((report) => reply.end(JSON.stringify(report)))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  await writeFile(
    addressFile(dataDir),
    JSON.stringify({ port, key: key.toString() }),
    { mode: 0o600 },
  )
  return async () => {
    server.close()
    await rm(addressFile(dataDir), { force: true })
  }
}

export async function sendOrder(
  dataDir: string,
  order: Order,
): Promise<Report> {
  const { port, key } = JSON.parse(
    await readFile(addressFile(dataDir), 'utf8'),
  ) as { port: number; key: string }
  // Not `fetch`, which gives up after five minutes.
  const call = request({
    host: '127.0.0.1',
    port,
    method: 'POST',
    headers: { authorization: key },
    agent: false,
  }).end(JSON.stringify(order))
  const [reply] = (await once(call, 'response')) as [IncomingMessage]
  return (await json(reply)) as Report
}
