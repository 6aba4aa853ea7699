import { router } from 'expo-router'
import { Section, ShortcutGrid } from '@/components/data'
import { TabScreen } from '@/components/layout'
import { Heading, Text } from '@/components/ui'
import { useProfile } from '@/lib/session'
import { CompanySwitcher, useLinkedCompany } from '../account/company-switcher'
import { RecentDocuments } from '../documents/recent-documents'
import { LatestReturns } from '../returns/latest-returns'
import { openUploadSheet } from '../uploads'
import { AtAGlance } from './at-a-glance'
import { useClientHomeText } from './client-home-text'
import { WantedPapers } from './wanted-papers'
import type { ReactNode } from 'react'

const links = [
  ['assistant', 'chatbubbles-outline', '/client/assistant'],
  ['appointment', 'calendar-outline', '/client/appointments'],
  ['requests', 'time-outline', '/client/requests'],
] as const

/** A longer name is set smaller, since its end may be what tells two companies apart. */
const SHORT_NAME = 24

export function ClientHomeScreen(): ReactNode {
  const t = useClientHomeText()
  const { client_name, office_name } = useProfile()
  useLinkedCompany()
  const title = client_name ?? office_name
  return (
    <TabScreen
      title={title}
      heading={
        <>
          <Heading
            level={1}
            variant={title.length > SHORT_NAME ? 'section' : 'heading'}
            numberOfLines={2}
          >
            {title}
          </Heading>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {office_name}
          </Text>
        </>
      }
      actions={<CompanySwitcher />}
    >
      <AtAGlance />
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
      <LatestReturns />
      <RecentDocuments />
    </TabScreen>
  )
}
