import { View } from 'react-native'
import { collectionStates, missingStates } from '@portal/domain/collection'
import { useIsWide } from '@/components/layout'
import { Chips, PeriodStepper, SearchField, Select } from '@/components/ui'
import {
  personOption,
  useActiveStaff,
} from '@/features/colleagues/use-colleagues'
import { useCommonText } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { stateLooks } from '../requests/request-looks'
import { useRequestsText } from '../requests/requests-text'
import { useBoardText } from './board-text'
import type { ReactNode } from 'react'
import type { CollectionState } from '@portal/domain/collection'
import type { Board } from './use-board'

function StaffSelect({ board }: { board: Board }): ReactNode {
  const t = useBoardText()
  const staff = useActiveStaff()
  if (staff.length === 0) return null
  return (
    <Select<string | null>
      hideLabel
      className="lg:w-56"
      label={t('staff')}
      options={[
        { value: null, label: t('allStaff') },
        ...staff.map(personOption),
      ]}
      value={board.staff_id ?? null}
      onChange={(id) => board.narrow({ staff_id: id ?? undefined })}
    />
  )
}

/** The period, and while `open` the search and the staff member. */
export function BoardScope({
  board,
  open,
}: {
  board: Board
  open: boolean
}): ReactNode {
  const requests = useRequestsText()
  const isWide = useIsWide()
  return (
    <View className={cn('gap-2', isWide && 'flex-row')}>
      <PeriodStepper
        label={requests('label.period')}
        value={board.period}
        onChange={(period) => board.show({ period })}
      />
      {open && (
        <>
          <SearchField
            className={cn(isWide && 'flex-1')}
            label={requests('search')}
            value={board.search}
            onChange={(search) => board.narrow({ search })}
          />
          <StaffSelect board={board} />
        </>
      )}
    </View>
  )
}

/** The totals, the filter and the legend in one. */
export function StateChips({ board }: { board: Board }): ReactNode {
  const t = useBoardText()
  const requests = useRequestsText()
  const common = useCommonText()
  const isWide = useIsWide()
  const clients = board.totals?.clients
  const sum = (states: ReadonlyArray<CollectionState>): number | undefined =>
    clients && states.reduce((total, state) => total + clients[state], 0)
  // A desk's cells name their own state, so it needs no legend.
  const states = collectionStates.filter(
    (state) => !isWide || state === board.state || sum([state]) !== 0,
  )
  return (
    <Chips<Board['state']>
      filter
      label={requests('label.state')}
      value={board.state}
      onChange={(state) => board.show({ state })}
      options={[
        {
          value: undefined,
          label: common('all'),
          count: sum(collectionStates),
        },
        { value: 'missing', label: t('missing'), count: sum(missingStates) },
        ...states.map((value) => ({
          value,
          icon: stateLooks[value].icon,
          label: requests(`state.${value}`),
          count: sum([value]),
        })),
      ]}
    />
  )
}
