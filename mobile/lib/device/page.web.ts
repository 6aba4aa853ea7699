import type { Page } from './page'

const BASE = process.env.EXPO_BASE_URL ?? ''
/** The first screen gets the connection to itself. */
const KEEP_AFTER_MS = 3000
const appName = document.title

let held: { path: string; onBack: () => void } | undefined
let returning = false

// The router follows the browser's Back without asking the screen, so it must not hear of it.
addEventListener(
  'popstate',
  (event) => {
    const isLeaving = held && location.pathname !== BASE + held.path
    if (isLeaving || returning) event.stopImmediatePropagation()
    if (isLeaving) history.forward()
    else if (returning) held?.onBack()
    returning = Boolean(isLeaving)
  },
  { capture: true },
)
addEventListener('beforeunload', (event) => held && event.preventDefault())

export const page: Page = {
  origin: location.origin,
  setLanguage(language) {
    document.documentElement.lang = language
  },
  setTitle(title) {
    document.title = `${title} · ${appName}`
  },
  reload: () => location.reload(),
  revealError() {
    requestAnimationFrame(() => {
      const errors = document.querySelectorAll<HTMLElement>('[role="alert"]')
      const shown = [...errors].find((error) => error.offsetParent)
      shown?.parentElement?.scrollIntoView({ block: 'nearest' })
    })
  },
  keepForOffline() {
    if (__DEV__ || !('serviceWorker' in navigator)) return
    // Offline, or in a private window, this fails and the app works as before.
    const register = (): unknown =>
      navigator.serviceWorker
        .register(`${BASE}/service-worker.js`)
        .catch(() => undefined)
    setTimeout(register, KEEP_AFTER_MS)
  },
  hold(path, onBack) {
    held = { path, onBack }
    return () => {
      held = undefined
      returning = false
    }
  },
}
