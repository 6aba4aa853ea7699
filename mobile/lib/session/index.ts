export {
  homeOf,
  useAccount,
  useApi,
  useHome,
  useProfile,
  useRefresh,
} from './account'
export { useOnline } from './connection'
export { originOf } from './server-address'
export { canChooseServer, useServerOrigin } from './server-origin'
export {
  chooseServer,
  endSession,
  startSession,
  updateProfile,
  useSession,
} from './session-store'
