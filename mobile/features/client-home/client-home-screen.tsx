import { router } from 'expo-router'
import { Section, ShortcutGrid } from '@/components/data'
import { TabScreen } from '@/components/layout'
import { useProfile } from '@/lib/session'
import { RecentDocuments } from '../documents/recent-documents'
import { openUploadSheet } from '../uploads'
import { useClientHomeText } from './client-home-text'
import { WantedPapers } from './wanted-papers'
import type { ReactNode } from 'react'

const links = [
  ['assistant', 'chatbubbles-outline', '/client/assistant'],
  ['appointment', 'calendar-outline', '/client/appointments'],
  ['requests', 'time-outline', '/client/requests'],
] as const

export function ClientHomeScreen(): ReactNode {
  const t = useClientHomeText()
  const { client_name, office_name } = useProfile()
  return (
    <TabScreen title={client_name ?? office_name} subtitle={office_name}>
      <WantedPapers />
      <Section icon="flash-outline" title={t('shortcuts')}>
        <ShortcutGrid
          items={[
            {
              icon: 'camera-outline',
              label: t('send'),
              onPress: () => openUploadSheet(),
            },
            ...links.map(([name, icon, href]) => ({
              icon,
              label: t(name),
              onPress: () => router.navigate(href),
            })),
          ]}
        />
      </Section>
      <RecentDocuments />
    </TabScreen>
  )
}
