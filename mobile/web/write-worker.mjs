// Adds the service worker to an exported browser build: write-worker.mjs <folder>
import { createHash } from 'node:crypto'
import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { join, sep } from 'node:path'

const folder = process.argv[2]
const files = readdirSync(folder, { recursive: true })
  .map((file) => file.replaceAll(sep, '/'))
  .filter((file) =>
    /^(index\.html|_expo\/.*\.(js|css)|assets\/.*\.ttf)$/.test(file),
  )
  .sort()
const version = createHash('sha256')
  .update(files.join())
  .update(readFileSync(join(folder, 'index.html')))
  .digest('hex')
  .slice(0, 16)
const source = readFileSync(
  new URL('service-worker.js', import.meta.url),
  'utf8',
)

writeFileSync(
  join(folder, 'service-worker.js'),
  `const BUILD = ${JSON.stringify({ version, files })}\n\n${source}`,
)
