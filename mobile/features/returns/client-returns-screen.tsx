import { useLocalSearchParams } from 'expo-router'
import { getReturn } from '@portal/contract/returns'
import { QueryState, Section } from '@/components/data'
import { TabScreen } from '@/components/layout'
import { useRead } from '@/lib/api'
import { useProfile } from '@/lib/session'
import { LatestReturns } from './latest-returns'
import { ReturnCard } from './return-card'
import { ReturnsByYear } from './returns-by-year'
import { useReturnsText } from './returns-text'
import type { ReactNode } from 'react'

function LinkedReturn({ id }: { id: string }): ReactNode {
  const t = useReturnsText()
  const linked = useRead(getReturn, { params: { id } })
  return (
    <Section title={t('fromNotification')} icon="notifications-outline">
      <QueryState query={linked}>
        {(cell) => <ReturnCard cell={cell} />}
      </QueryState>
    </Section>
  )
}

export function ClientReturnsScreen(): ReactNode {
  const t = useReturnsText()
  const { id } = useLocalSearchParams<{ id?: string }>()
  return (
    <TabScreen title={t('title')} width="narrow">
      {id ? <LinkedReturn id={id} /> : <LatestReturns withLink={false} />}
      <ReturnsByYear
        clientId={useProfile().client_id ?? ''}
        title={t('byYear')}
        renderCell={(cell) => <ReturnCard cell={cell} />}
      />
    </TabScreen>
  )
}
