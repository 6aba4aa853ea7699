import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { npm, root, toStderr } from './run.js'

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>}
 */
function packagesIn(lockfile) {
  const path = join(root, lockfile)
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {}
}

/**
 * Installs, unless npm's record of what is installed agrees with the lockfile.
 * @returns {void}
 */
export function install() {
  const [major, minor] = process.versions.node.split('.').map(Number)
  if (major < 20 || (major === 20 && minor < 19)) {
    console.error(`This needs Node 20.19 or later, not ${process.version}.`)
    process.exit(1)
  }
  const installed = packagesIn('node_modules/.package-lock.json')
  const current = Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      (installed[path]
        ? installed[path].version === version
        : optional || devOptional),
  )
  if (current) return
  console.error('Installing packages...')
  // The last two undo what an outer `npm install --global` passes down.
  const flags = ['--global=false', '--location=project']
  npm(['ci', '--include=dev', '--no-audit', '--no-fund', ...flags], {
    stdio: toStderr,
  })
}
