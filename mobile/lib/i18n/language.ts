import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { languages } from '@portal/contract/phrase'
import { page } from '@/lib/device/page'
import { secureStore } from '@/lib/device/secure-store'
import { createStore, useStore } from '@/lib/store'
import type { Language } from '@portal/contract/phrase'

const KEY = 'language'

/** Each in its own language. */
export const languageOptions = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
] as const

function startingLanguage(): Language {
  const wanted = secureStore.get(KEY) ?? getLocales()[0].languageCode
  return languages.find((language) => language === wanted) ?? 'tr'
}

const chosen = createStore(startingLanguage())
page.setLanguage(chosen.get())

/** Each call names its language. */
export const i18n = createInstance()
void i18n.init({
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
})

export function currentLanguage(): Language {
  return chosen.get()
}

export function setLanguage(language: Language): void {
  secureStore.set(KEY, language)
  page.setLanguage(language)
  chosen.set(language)
}

export function useLanguage(): Language {
  return useStore(chosen)
}
