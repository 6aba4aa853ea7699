import type { SmallStore } from './secure-store'

export const secureStore: SmallStore = {
  get: (key) => localStorage.getItem(key),
  set(key, value) {
    if (value === null) localStorage.removeItem(key)
    else localStorage.setItem(key, value)
  },
  watch(key, onChange) {
    addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) onChange()
    })
  },
}
