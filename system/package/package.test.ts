import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { expect, test } from 'vitest'
import { PACKAGE_ROOT } from '#/paths'
import { finish } from '#/testing/server-process'
import { call, must } from '../support/calls'
import { doMainJob } from '../support/main-job'
import { newDataDir, scratchFolder, serve } from '../support/scratch'

async function npm(folder, ...args) {
  const { code, output } = await finish(['npm', ...args], {}, folder)
  expect(code, output).toBe(0)
}

async function packed() {
  const folder = scratchFolder()
  await npm(PACKAGE_ROOT, 'pack', '--pack-destination', folder)
  return join(folder, readdirSync(folder)[0])
}

test.each([
  ['its package', packed],
  // This installs the last commit, not the working tree.
  ['a git address', () => `git+${pathToFileURL(PACKAGE_ROOT)}`],
])(
  'installed in an empty folder from %s, it runs the main job and the demo',
  async (_, source) => {
    const folder = scratchFolder()
    writeFileSync(join(folder, 'package.json'), '{}')
    await npm(folder, 'install', '--no-audit', '--no-fund', await source())
    const program = join(folder, 'node_modules/.bin/accounting-office')

    const { origin } = await serve({ DATA_DIR: newDataDir() }, [
      program,
      'serve',
    ])
    await doMainJob(origin)
    const page = await call(origin, { line: 'GET /app/' })
    const [, script] = /<script src="([^"]+)"/.exec(String(page.bytes))
    const { headers } = await call(origin, { line: `GET ${script}` })
    expect(headers.get('content-type')).toContain('javascript')
    expect(headers.get('content-encoding')).toMatch(/br|gzip/)

    const demo = await serve({}, [program, 'demo'])
    const [, email, password] = await demo.printed(/owner +(\S+) {2}(.+)\n/)
    await must(demo.origin, {
      line: 'POST /auth/login',
      body: { email, password },
    })
    expect(await demo.stop()).toBe(0)
  },
)
