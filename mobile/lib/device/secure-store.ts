import * as SecureStore from 'expo-secure-store'

export interface SmallStore {
  get: (key: string) => string | null
  set: (key: string, value: string | null) => void
  /** Tells of a change made in another browser tab. */
  watch: (key: string, onChange: () => void) => void
}

// A backup restored to another phone must not sign it in.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

/** Small values, read at once: the sign-in, the server and the language. */
export const secureStore: SmallStore = {
  get: (key) => SecureStore.getItem(key, options) || null,
  // Deleting is asynchronous, and could overtake the next sign-in.
  set: (key, value) => SecureStore.setItem(key, value ?? '', options),
  watch: () => undefined,
}
