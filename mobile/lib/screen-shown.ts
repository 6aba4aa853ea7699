import { createContext } from 'react'

/** False within a screen that lies under another one. */
export const ScreenShownContext = createContext(true)
