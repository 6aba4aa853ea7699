import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { root } from './run.js'
import { buildIfChanged, filesUnder } from './sources.js'

const OUTPUT = 'dist/server'
const SOURCES = ['src', 'packages', 'scripts', 'package-lock.json']

/**
 * Libraries of many small files, which Node is slow to load one by one. Not
 * drizzle-orm: the rate limiter would load a second copy at the first sign-in.
 */
const BUNDLED = [
  'better-auth',
  'csv-parse',
  'csv-stringify',
  'date-fns',
  'fastify-type-provider-zod',
  'file-type',
  'write-excel-file',
  'zod',
]

/** For the CommonJS packages that they bring along. */
const DEFINE_REQUIRE =
  'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);'

/**
 * Bundles our own code, the workspace packages and `BUNDLED`. Workers are found
 * beside whatever chunk starts them, so the output is one flat folder.
 * @returns {Promise<void>}
 */
export function buildServer() {
  return buildIfChanged(OUTPUT, SOURCES, async () => {
    console.error('Building the server...')
    const esbuild = await import('esbuild')
    const { dependencies } = JSON.parse(
      readFileSync(join(root, 'package.json'), 'utf8'),
    )
    const workers = filesUnder('src').filter((f) => f.endsWith('.worker.ts'))
    await esbuild.build({
      absWorkingDir: root,
      entryPoints: ['src/main.ts', ...workers],
      entryNames: '[name]',
      outdir: OUTPUT,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20.19',
      external: Object.keys(dependencies).filter(
        (name) => !BUNDLED.includes(name),
      ),
      banner: { js: DEFINE_REQUIRE },
    })
    await esbuild.stop()
  })
}
