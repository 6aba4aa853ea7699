import { useMemo } from 'react'
import { useHome, useProfile } from '@/lib/session'
import { useShellText } from './shell-text'
import type { Role } from '@portal/contract/enums'
import type { Destination } from '@/components/layout/chrome'
import type { IconName } from '@/components/ui'

/** Each place's icon, and its path where that is not its name. */
const places = {
  home: ['home', ''],
  clients: ['people'],
  documents: ['folder-open'],
  returns: ['checkmark-done-circle'],
  more: ['grid'],
  board: ['clipboard'],
  requests: ['paper-plane'],
  standing: ['repeat', '/requests/standing'],
  appointments: ['calendar'],
  tasks: ['alarm'],
  assistant: ['chatbubbles'],
  invoices: ['receipt'],
  staff: ['id-card'],
  audit: ['shield-checkmark'],
  deletions: ['trash'],
  notifications: ['notifications'],
  uploads: ['cloud-upload'],
  settings: ['settings'],
} satisfies Record<string, [IconName, string?]>

type Place = keyof typeof places
type Group = 'collection' | 'work' | 'office' | 'advisor' | 'account'

interface Plan {
  tabs: Array<Place>
  rail: Array<Array<Place>>
  more: Array<[Group, Array<Place>]>
}

const account: [Group, Array<Place>] = [
  'account',
  ['notifications', 'uploads', 'settings'],
]

function officePlan(ownersPlaces: Array<Place>): Plan {
  return {
    tabs: ['home', 'clients', 'documents', 'returns', 'more'],
    rail: [
      ['home', 'clients', 'documents', 'board', 'requests', 'returns'],
      ['appointments', 'tasks', 'assistant', 'invoices'],
      [...ownersPlaces, 'settings'],
    ],
    more: [
      ['collection', ['board', 'requests', 'standing']],
      ['work', ['appointments', 'tasks', 'assistant', 'invoices']],
      ['office', ownersPlaces],
      account,
    ],
  }
}

const plans: Record<Role, Plan> = {
  owner: officePlan(['staff', 'audit', 'deletions']),
  staff: officePlan([]),
  client: {
    tabs: ['home', 'documents', 'returns', 'appointments', 'more'],
    rail: [
      ['home', 'requests', 'documents', 'returns', 'appointments', 'assistant'],
      ['uploads', 'settings'],
    ],
    more: [['advisor', ['requests', 'assistant']], account],
  },
}

interface Menus {
  tabs: Array<Destination>
  rail: Array<Array<Destination>>
  more: Array<{ title: string; destinations: Array<Destination> }>
}

/** Where this user can go. */
export function useMenus(): Menus {
  const t = useShellText()
  const home = useHome()
  const { role } = useProfile()
  return useMemo(() => {
    const destination = (place: Place): Destination => {
      const [icon, path = `/${place}`]: [IconName, string?] = places[place]
      return { href: `${home}${path}`, label: t(place), icon }
    }
    const { tabs, rail, more } = plans[role]
    return {
      tabs: tabs.map(destination),
      rail: rail.map((group) => group.map(destination)),
      more: more
        .filter(([, members]) => members.length > 0)
        .map(([group, members]) => ({
          title: t(`group.${group}`),
          destinations: members.map(destination),
        })),
    }
  }, [t, home, role])
}
