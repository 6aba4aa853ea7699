export { buildServer as setup } from '../../scripts/lib/build-server.js'
