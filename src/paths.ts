import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

// By the package's own name, which holds for the sources and for the bundle.
const manifest = createRequire(import.meta.url).resolve(
  'accounting-office/package.json',
)

export const PACKAGE_ROOT = dirname(manifest)
export const MIGRATIONS_FOLDER = join(PACKAGE_ROOT, 'drizzle')
export const WEB_APP_FOLDER = join(PACKAGE_ROOT, 'mobile', 'dist')
export const VERSION = (
  JSON.parse(readFileSync(manifest, 'utf8')) as { version: string }
).version
