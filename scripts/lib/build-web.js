import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { expoEnv, npm, root, toStderr } from './run.js'
import { buildIfChanged, filesUnder } from './sources.js'

const OUTPUT = 'mobile/dist'
const SOURCES = ['mobile', 'packages', 'package-lock.json']
const COMPRESSIBLE = /\.(m?js|css|ttf|svg|wasm)$/

/**
 * @param {string} path
 * @returns {Promise<void>}
 */
async function compress(path) {
  const bytes = await readFile(path)
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes))
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }))
}

/**
 * Exports the browser app, with compressed copies for the server to send.
 * @returns {Promise<void>}
 */
export function buildWeb() {
  return buildIfChanged(OUTPUT, SOURCES, async () => {
    console.error('Building the app. The first time takes a minute or two...')
    npm(['run', 'export:web', '--workspace=mobile', '--global=false'], {
      env: { ...expoEnv, NODE_ENV: 'production' },
      stdio: toStderr,
    })
    await Promise.all(
      filesUnder(OUTPUT, /^\./)
        .filter((file) => COMPRESSIBLE.test(file))
        .map((file) => compress(join(root, file))),
    )
  })
}
