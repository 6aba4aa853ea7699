import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { root } from './run.js'
import { buildIfChanged, filesUnder } from './sources.js'

const OUTPUT = 'dist/server'
const SOURCES = ['src', 'packages', 'scripts', 'package-lock.json']

/**
 * Bundles our own code, the workspace packages included. Workers are found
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
      external: Object.keys(dependencies),
    })
    await esbuild.stop()
  })
}
