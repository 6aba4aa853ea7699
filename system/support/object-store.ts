import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect } from 'vitest'
import { openS3Store } from '#/integrations/files/s3-store'
import { freePort } from '#/testing/free-port'
import { launch } from '#/testing/server-process'
import { canRun, owned, scratchFolder } from './scratch'
import type { Run } from '#/testing/server-process'

export const hasSeaweed = canRun('weed', 'version')

interface ObjectStore {
  url: string
  start: () => Promise<void>
  stop: () => Promise<unknown>
}

const SERVICES = ['master', 'volume', 'filer', 's3']
const IDENTITY = {
  name: 'portal',
  credentials: [{ accessKey: 'key', secretKey: 'secret' }],
  actions: ['Admin'],
}

/** SeaweedFS on loopback. */
export async function startObjectStore(): Promise<ObjectStore> {
  const folder = scratchFolder()
  const config = join(folder, 's3.json')
  writeFileSync(config, JSON.stringify({ identities: [IDENTITY] }))
  const ports = new Map<string, number>()
  for (const name of SERVICES.flatMap((s) => [`${s}.port`, `${s}.port.grpc`])) {
    ports.set(name, await freePort())
  }
  const url = `http://key:secret@127.0.0.1:${ports.get('s3.port')}/portal`
  const flags = Object.entries({
    ...Object.fromEntries(ports),
    ip: '127.0.0.1',
    dir: folder,
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 64,
    'volume.preStopSeconds': 0,
  }).map(([name, value]) => `-${name}=${value}`)

  async function takesFiles(): Promise<true> {
    const store = await openS3Store(url, join(folder, 'staging'))
    const key = `${crypto.randomUUID()}/probe`
    await store.keep(await store.stage(Buffer.from('probe')), key)
    await store.remove(key)
    return true
  }

  let run: Run
  async function start(): Promise<void> {
    run = owned(launch(['weed', 'server', ...flags], {}, folder))
    await expect.poll(takesFiles, { interval: 500 }).toBe(true)
  }
  await start()
  return { url, start, stop: () => run.stop() }
}
