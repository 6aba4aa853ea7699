import { currentLanguage, i18n, useLanguage } from './language'
import type { Language } from '@portal/contract/phrase'

interface Catalogue {
  [key: string]: string | Catalogue
}

type WithoutPlural<TKey> =
  TKey extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : TKey

type KeyOf<T> = {
  [K in keyof T & (string | number)]: T[K] extends string
    ? WithoutPlural<`${K}`>
    : `${K}.${KeyOf<T[K]>}`
}[keyof T & (string | number)]

/** Turkish has every English key. Its nouns do not change after a number, so `_one` may be left out. */
type Translation<T> = {
  [K in keyof T as K extends `${string}_one` ? never : K]: T[K] extends string
    ? string
    : Translation<T[K]>
} & { [K in keyof T as K extends `${string}_one` ? K : never]?: string }

type Translate<TKey extends string> = (
  key: TKey,
  values?: Record<string, string | number | null | undefined>,
) => string

interface TextHook<TKey extends string> {
  (): Translate<TKey>
  /** For code outside components. */
  now: Translate<TKey>
}

/**
 * Declares a feature's words and gives the hook that reads them. Texts take
 * `{{name}}` values; `key_one` and `key_other` are chosen by `count`.
 */
export function defineText<T extends Catalogue>(
  namespace: string,
  catalogues: { en: T; tr: NoInfer<Translation<T>> },
): TextHook<KeyOf<T>> {
  const translator = (language: Language): Translate<string> => {
    i18n.addResourceBundle(language, namespace, catalogues[language])
    const wording = (key: string): string | undefined =>
      i18n.getResource(language, namespace, key)
    // Not `i18n.t`, which needs Intl.PluralRules (Hermes has none) and is slow enough to show in a list.
    return (key, values = {}) => {
      // Both languages only tell one from many.
      const text =
        (values.count === 0 ? wording(`${key}_zero`) : undefined) ??
        (values.count === 1 ? wording(`${key}_one`) : undefined) ??
        wording(`${key}_other`) ??
        wording(key) ??
        key
      return text.includes('{{')
        ? i18n.services.interpolator.interpolate(text, values, language, {})
        : text
    }
  }
  const translators = { en: translator('en'), tr: translator('tr') }
  const useText = (): Translate<string> => translators[useLanguage()]
  const now: Translate<string> = (key, values) =>
    translators[currentLanguage()](key, values)
  return Object.assign(useText, { now })
}
