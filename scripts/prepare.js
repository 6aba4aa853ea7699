import { realpathSync } from 'node:fs'
import { root } from './lib/run.js'
import { setUp } from './lib/set-up.js'

// npm runs this for `npm pack` and for an install from git, which need a build,
// and also after a developer's own `npm install`, which does not.
const { npm_command: command, npm_config_local_prefix: project } = process.env
const packing = command === 'pack' || command === 'publish'
if (packing || realpathSync(project ?? root) !== realpathSync(root))
  await setUp()
