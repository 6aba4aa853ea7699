import { expoEnv, npm } from './lib/run.js'
import { setUp } from './lib/set-up.js'

await setUp()
npm(['run', 'test:server'])
npm(['run', 'test:command'])
npm(['run', 'test:app'], { env: expoEnv })
npm(['run', 'test:browser'])
