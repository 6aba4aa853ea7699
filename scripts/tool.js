import { npm } from './lib/run.js'
import { setUp } from './lib/set-up.js'

// Runs a TypeScript program that drives the built server, such as the benchmark.
await setUp()
npm(['exec', '--no', '--', 'tsx', ...process.argv.slice(2)])
