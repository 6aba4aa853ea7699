import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { exportReturns } from '@portal/contract/return-table'
import { monthOf, periodFor, yearOf } from '@portal/domain/days'
import { TabScreen, useIsWide } from '@/components/layout'
import { Button, Chip, IconButton, Tabs, YearStepper } from '@/components/ui'
import { ClientSearchBar } from '@/features/clients/client-search-bar'
import { useClientSearch } from '@/features/clients/use-client-search'
import { useDownload } from '@/lib/api/use-download'
import { SearchToggle } from '../../clients/search-toggle'
import { NoClients } from '../../clients/no-clients'
import { SelectionBar } from '../cell/selection-bar'
import { useCellSelection } from '../cell/use-cell-selection'
import { useReturnsText } from '../returns-text'
import { useReturnNames } from '../use-return-names'
import { Legend } from './legend'
import { ReturnGrid } from './return-grid'
import { useTableText } from './table-text'
import { useTableView } from './use-table-view'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui'

function SideAction(props: {
  icon: IconName
  label: string
  onPress: () => unknown
}): ReactNode {
  return useIsWide() ? (
    <Button variant="ghost" size="small" {...props} />
  ) : (
    <IconButton {...props} />
  )
}

function MainActions({ className }: { className?: string }): ReactNode {
  const t = useTableText()
  return (
    <>
      <Button
        size="small"
        variant="tinted"
        icon="list"
        className={className}
        label={t('worklist')}
        onPress={() => router.push('/office/returns/worklist')}
      />
      <Button
        size="small"
        icon="folder-open-outline"
        className={className}
        label={t('folder')}
        onPress={() => router.push('/office/returns/import')}
      />
    </>
  )
}

export function TableScreen(): ReactNode {
  const t = useTableText()
  const shared = useReturnsText()
  const names = useReturnNames()
  const isWide = useIsWide()
  const download = useDownload()
  const view = useTableView()
  const search = useClientSearch()
  const [missing, setMissing] = useState(false)
  const [searching, setSearching] = useState(false)
  const year = yearOf(view.period)
  const filters = {
    ...search.query,
    type: view.type,
    year,
    missing: missing || undefined,
  }
  const selection = useCellSelection(filters)

  const empty = search.isNarrowed ? (
    t('noMatch')
  ) : missing ? (
    t('noneMissing')
  ) : (
    <NoClients />
  )

  return (
    <TabScreen
      title={shared('title')}
      scroll={false}
      width="full"
      actions={
        <>
          <SideAction
            icon="hourglass-outline"
            label={t('extensions')}
            onPress={() => router.push('/office/returns/extensions')}
          />
          <SideAction
            icon="download-outline"
            label={t('export')}
            onPress={() =>
              download(
                exportReturns,
                { query: filters },
                `${names.type(view.type)} ${year}.xlsx`,
              )
            }
          />
          {isWide && <MainActions />}
        </>
      }
      footer={
        selection.cells.size > 0 ? (
          <SelectionBar selection={selection} />
        ) : (
          isWide && <Legend />
        )
      }
    >
      <View className="gap-2 px-4 pb-2">
        {/* The keyboard leaves a search's results no room under these. */}
        {!isWide && !searching && (
          <View className="flex-row gap-2">
            <MainActions className="flex-1" />
          </View>
        )}
        <Tabs
          label={shared('type')}
          options={names.typeOptions}
          value={view.type}
          onChange={view.showType}
        />
        <View className="flex-row flex-wrap items-start gap-2">
          <View className="min-h-12 max-w-full grow flex-row flex-wrap items-center gap-x-2 gap-y-1 lg:grow-0">
            <YearStepper
              value={year}
              onChange={(next) =>
                view.showPeriod(periodFor(next, monthOf(view.period)))
              }
            />
            <Chip
              label={t('onlyMissing')}
              selected={missing}
              onPress={() => setMissing(!missing)}
            />
            <SearchToggle
              open={searching}
              className="ml-auto"
              onPress={() => {
                search.clear()
                setSearching(!searching)
              }}
            />
          </View>
          {(isWide || searching || search.isNarrowed) && (
            <View className={isWide ? 'flex-1' : 'w-full'}>
              <ClientSearchBar search={search} withArchive />
            </View>
          )}
        </View>
      </View>
      <ReturnGrid
        view={view}
        filters={filters}
        selection={selection}
        empty={empty}
      />
    </TabScreen>
  )
}
