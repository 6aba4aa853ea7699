import { addNetworkStateListener } from 'expo-network'
import { createApiClient } from '@portal/api-client'
import { route } from '@portal/contract/route'
import { createStore, useStore } from '@/lib/store'
import { serverOrigin } from './server-origin'

const RECHECK_MS = 4000
const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Health',
  access: 'public',
})

/** Whether the server answers. A phone can have a signal and no way through. */
export const online = createStore(true)

let checking: Promise<boolean> | undefined
let recheck: ReturnType<typeof setTimeout> | undefined

async function serverAnswers(): Promise<boolean> {
  const origin = serverOrigin.get()
  if (!origin) return true
  return createApiClient({ origin })
    .call(health, {})
    .then(
      () => true,
      () => false,
    )
}

/** Asks the server now, and keeps asking for as long as it is away. */
export function checkConnection(): Promise<boolean> {
  checking ??= serverAnswers().then((answers) => {
    checking = undefined
    clearTimeout(recheck)
    if (!answers) recheck = setTimeout(() => void checkConnection(), RECHECK_MS)
    online.set(answers)
    return answers
  })
  return checking
}

export function watchNetwork(): () => void {
  const subscription = addNetworkStateListener(() => void checkConnection())
  return () => subscription.remove()
}

export function useOnline(): boolean {
  return useStore(online)
}
