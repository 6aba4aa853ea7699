import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import { getReturn } from '@portal/contract/returns'
import { QueryState } from '@/components/data'
import { TabScreen } from '@/components/layout'
import { Tabs } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useProfile } from '@/lib/session'
import { LatestReturnCards } from './latest-returns'
import { ReturnCard } from './return-card'
import { ReturnsByYear } from './returns-by-year'
import { useReturnsText } from './returns-text'
import type { ReactNode } from 'react'

const TABS = ['latest', 'byYear'] as const

function LinkedReturn({ id }: { id: string }): ReactNode {
  const linked = useRead(getReturn, { params: { id } })
  return (
    <QueryState query={linked}>
      {(cell) => <ReturnCard highlighted cell={cell} />}
    </QueryState>
  )
}

/** A notification leads here with `?id=`, which puts that return first. */
export function ClientReturnsScreen(): ReactNode {
  const t = useReturnsText()
  const clientId = useProfile().client_id ?? ''
  const { id, tab } = useLocalSearchParams<{ id?: string; tab?: string }>()
  const shown = !id && tab === 'byYear' ? tab : 'latest'
  return (
    <TabScreen title={t('title')} width="narrow">
      <Tabs
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={shown}
        onChange={(next) => router.setParams({ tab: next, id: undefined })}
      />
      {shown === 'latest' ? (
        <View className="gap-2">
          {id ? <LinkedReturn id={id} /> : null}
          <LatestReturnCards except={id} />
        </View>
      ) : (
        <ReturnsByYear
          clientId={clientId}
          renderCell={(cell) => <ReturnCard cell={cell} />}
        />
      )}
    </TabScreen>
  )
}
