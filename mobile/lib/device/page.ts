/** What only a browser has. On a phone these do nothing. */
export interface Page {
  /** The server that served the app. */
  origin: string | null
  setLanguage: (language: string) => void
  setTitle: (title: string) => void
  /** Asks before the tab closes, until the returned function is called. */
  holdOpen: () => () => void
}

export const page: Page = {
  origin: null,
  setLanguage: () => undefined,
  setTitle: () => undefined,
  holdOpen: () => () => undefined,
}
