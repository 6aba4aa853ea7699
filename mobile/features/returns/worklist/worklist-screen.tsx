import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { period } from '@portal/contract/fields'
import {
  getReturnOutlook,
  listWorklist,
  worklistViews,
} from '@portal/contract/return-table'
import { taxType } from '@portal/contract/returns'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Button, Checkbox, PeriodStepper, Select, Tabs } from '@/components/ui'
import { cn } from '@/lib/theme/cn'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { ClientSearchBar } from '@/features/clients/client-search-bar'
import { useClientSearch } from '@/features/clients/use-client-search'
import { RemindSheet } from '@/features/reminders/remind-sheet'
import { usePagedRead, useRead } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { thisMonth } from '@/lib/i18n'
import { useApi } from '@/lib/session'
import { SearchToggle } from '../../clients/search-toggle'
import { CellSheet } from '../cell/cell-sheet'
import { SelectionBar } from '../cell/selection-bar'
import { useCellSelection } from '../cell/use-cell-selection'
import { OverdueRow } from '../overdue-row'
import { readAllPages } from '../read-all-pages'
import { useReturnsText } from '../returns-text'
import { useReturnNames } from '../use-return-names'
import { WorklistLine } from './worklist-line'
import { useWorklistText } from './worklist-text'
import type { ReactNode } from 'react'
import type { WorklistRow } from '@portal/contract/return-table'

const address = z.object({
  month: period.catch(thisMonth),
  show: z.enum(worklistViews).catch('pending'),
  type: taxType.optional().catch(undefined),
})

export function WorklistScreen(): ReactNode {
  const t = useWorklistText()
  const shared = useReturnsText()
  const names = useReturnNames()
  const api = useApi()
  const isWide = useIsWide()
  const { month, show, type } = address.parse(useLocalSearchParams())
  const search = useClientSearch()
  const query = { ...search.query, month, show, type }
  const rows = usePagedRead(listWorklist, { query })
  const selection = useCellSelection(query)
  const deadlines = useRead(getReturnOutlook, {}).data?.items ?? []
  const [searching, setSearching] = useState(type !== undefined)
  const [opened, setOpened] = useState<WorklistRow>()
  const [reminded, setReminded] = useState<Array<string>>()

  const filtering =
    isWide || searching || type !== undefined || search.isNarrowed
  const selectedCount = selection.cells.size
  const settled =
    rows.items.length > 0 && !rows.isPlaceholderData && !search.isBehind
  const everyRow = async (): Promise<Array<WorklistRow>> =>
    rows.hasMore
      ? readAllPages((page) =>
          api.call(listWorklist, { query: { ...query, ...page } }),
        )
      : rows.items

  async function selectAll(selected: boolean): Promise<void> {
    if (selected) selection.set(await everyRow(), true)
    else selection.clear()
  }

  async function remind(): Promise<void> {
    const cells =
      selectedCount > 0 ? [...selection.cells.values()] : await everyRow()
    setReminded([...new Set(cells.map((cell) => cell.client_id))])
  }

  function toggleFilters(): void {
    search.clear()
    router.setParams({ type: undefined })
    setSearching(!filtering)
  }

  const header = (
    <>
      {show === 'pending' && (
        <OverdueRow
          deadlines={deadlines}
          onPress={() => router.setParams({ show: 'overdue', type: undefined })}
        />
      )}
      <View className={cn('gap-2', isWide && 'flex-row items-start')}>
        {show !== 'overdue' && (
          <PeriodStepper
            label={t('month')}
            value={month}
            onChange={(next) => router.setParams({ month: next })}
          />
        )}
        {filtering && (
          <>
            <Select
              hideLabel
              label={shared('type')}
              options={[
                { value: undefined, label: t('allTypes') },
                ...names.typeOptions,
              ]}
              value={type}
              onChange={(next) => router.setParams({ type: next })}
              className="lg:w-44"
            />
            <View className={cn(isWide && 'flex-1')}>
              <ClientSearchBar search={search} />
            </View>
          </>
        )}
      </View>
      {rows.items.length > 0 && (
        <View className="-my-2 flex-row items-center justify-between gap-3 pl-[17px]">
          <Checkbox
            label={t('selectAll')}
            value={
              selectedCount > 0 &&
              (rows.items.every((row) => selection.cells.has(row.id)) ||
                'mixed')
            }
            disabled={!settled}
            onChange={(selected) => selectAll(selected).catch(toast.error)}
          />
          {show === 'waiting' && (
            <Button
              variant="tinted"
              size="small"
              icon="notifications-outline"
              label={t(selectedCount > 0 ? 'remindSelected' : 'remind')}
              disabled={!settled}
              onPress={remind}
            />
          )}
        </View>
      )}
    </>
  )

  return (
    <StackScreen
      title={t('title')}
      scroll={false}
      actions={<SearchToggle open={filtering} onPress={toggleFilters} />}
      footer={selectedCount > 0 && <SelectionBar selection={selection} />}
    >
      <Tabs
        label={t('show')}
        options={worklistViews.map((value) => ({
          value,
          label: t(`view.${value}`),
        }))}
        value={show}
        onChange={(next) => router.setParams({ show: next })}
        className="mx-4 mb-2"
      />
      <PagedList
        query={rows}
        header={header}
        empty={search.isNarrowed ? t('noMatch') : t(`empty.${show}`)}
        renderItem={(row, index) => (
          <WorklistLine
            row={row}
            startsDate={row.due_date !== rows.items[index - 1]?.due_date}
            checked={selection.cells.has(row.id)}
            onToggle={() => selection.set([row], !selection.cells.has(row.id))}
            onOpen={() => setOpened(row)}
          />
        )}
      />
      {opened && (
        <CellSheet cell={opened} onClose={() => setOpened(undefined)} />
      )}
      {reminded && (
        <RemindSheet
          target={{ client_ids: reminded }}
          onClose={() => setReminded(undefined)}
        />
      )}
    </StackScreen>
  )
}
