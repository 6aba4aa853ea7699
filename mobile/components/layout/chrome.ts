import { router, usePathname } from 'expo-router'
import { createContext, useSyncExternalStore } from 'react'
import { Platform } from 'react-native'
import { hasUnsavedChanges } from '@/lib/form/unsaved-changes'
import { comingMoves, comingPath } from './coming-moves'
import type { ReactNode } from 'react'
import type { IconName } from '../ui/icon'

export interface Destination {
  href: string
  label: string
  /** The filled glyph; its outline is drawn while another destination is open. */
  icon: IconName
}

/** What surrounds every signed-in screen. The app's shell fills it from the features. */
interface Chrome {
  tabs: ReadonlyArray<Destination>
  /** The side rail's groups. */
  rail: ReadonlyArray<ReadonlyArray<Destination>>
  /** At the end of a tab's header on a phone, and at the top of the rail. */
  actions?: ReactNode
  /** Above the tab bar on a phone, and at the foot of the rail. */
  status?: ReactNode
}

export const ChromeContext = createContext<Chrome>({ tabs: [], rail: [] })

/** True within a detail that stands beside its list. */
export const BesideListContext = createContext(false)

export function iconOf({ icon }: Destination, isOpen: boolean): IconName {
  return isOpen ? icon : (`${icon}-outline` as IconName)
}

/** The destination that the address lies under, or is about to. */
export function useOpenDestination(
  destinations: ReadonlyArray<Destination>,
): Destination | undefined {
  const current = usePathname()
  const path =
    useSyncExternalStore(comingMoves.subscribe, comingPath) ?? current
  return destinations
    .filter(({ href }) => `${path}/`.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length)[0]
}

export function openDestination({ href }: Destination): void {
  // Replacing an unsaved form makes it ask.
  if (hasUnsavedChanges()) return router.replace(href)
  // A browser's history needs an entry for each visit.
  router.navigate(
    href,
    Platform.OS === 'web' ? {} : { dangerouslySingular: true },
  )
}
