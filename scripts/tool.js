import { buildServer } from './lib/build-server.js'
import { install } from './lib/install.js'
import { npm } from './lib/run.js'

// Runs a TypeScript program that drives the built server, such as the benchmark.
install()
await buildServer()
npm(['exec', '--no', '--', 'tsx', ...process.argv.slice(2)])
