import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { createContext, use } from 'react'
import { initReactI18next, useTranslation } from 'react-i18next'
import { languages } from '@portal/contract/phrase'
import { page } from '@/lib/device/page'
import { secureStore } from '@/lib/device/secure-store'
import type { ReactNode } from 'react'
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

export const i18n = createInstance()
i18n.on('languageChanged', page.setLanguage)
void i18n.use(initReactI18next).init({
  lng: startingLanguage(),
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
})

export function currentLanguage(): Language {
  return i18n.language as Language
}

export function setLanguage(language: Language): void {
  secureStore.set(KEY, language)
  void i18n.changeLanguage(language)
}

const LanguageContext = createContext<Language | undefined>(undefined)

/** Listens once for the whole app: `useTranslation` is too slow to call in each row of a list. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  useTranslation()
  return <LanguageContext value={currentLanguage()}>{children}</LanguageContext>
}

export function useLanguage(): Language {
  // The screen for a crash stands outside the provider.
  return use(LanguageContext) ?? currentLanguage()
}
