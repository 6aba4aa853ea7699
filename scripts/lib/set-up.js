import { buildServer } from './build-server.js'
import { buildWeb } from './build-web.js'
import { install } from './install.js'

/**
 * Takes a fresh clone to a built product, skipping what is up to date.
 * @returns {Promise<void>}
 */
export async function setUp() {
  install()
  await buildServer()
  await buildWeb()
}
