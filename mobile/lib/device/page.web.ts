import type { Page } from './page'

const appName = document.title

export const page: Page = {
  origin: location.origin,
  setLanguage(language) {
    document.documentElement.lang = language
  },
  setTitle(title) {
    document.title = `${title} · ${appName}`
  },
  holdOpen() {
    const ask = (event: Event): void => event.preventDefault()
    addEventListener('beforeunload', ask)
    return () => removeEventListener('beforeunload', ask)
  },
}
