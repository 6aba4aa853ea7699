import { setUp } from './lib/set-up.js'

await setUp()
// In this process, so that signals and arguments reach the server as they are.
await import('../dist/server/main.js')
