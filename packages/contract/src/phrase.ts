export const languages = ['tr', 'en'] as const
export type Language = (typeof languages)[number]

/** One message in both languages. The reader's language is chosen last. */
export type Phrase = Record<Language, string>
