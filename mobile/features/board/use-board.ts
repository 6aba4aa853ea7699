import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { boardFilters, getBoard, getBoardTotals } from '@portal/contract/board'
import { period as periodField } from '@portal/contract/fields'
import { usePagedRead, useRead } from '@/lib/api'
import { lastMonth } from '@/lib/i18n'
import { useDebounced } from '@/lib/use-debounced'
import type { BoardQuery, BoardRow, BoardTotals } from '@portal/contract/board'
import type { PagedRead } from '@/lib/api'

type Narrowing = Pick<BoardQuery, 'category' | 'staff_id'> & { search: string }

export interface Board extends Narrowing {
  period: string
  state: BoardQuery['state']
  rows: PagedRead<BoardRow>
  totals: BoardTotals | undefined
  /** Period and state live in the address, so that a link can name them. */
  show: (view: Partial<Pick<BoardQuery, 'period' | 'state'>>) => void
  narrow: (change: Partial<Narrowing>) => void
}

export function useBoard(): Board {
  const params = useLocalSearchParams<{ period?: string; state?: string }>()
  const period = periodField.safeParse(params.period).data ?? lastMonth()
  const state = boardFilters.find((each) => each === params.state)
  const [narrowing, setNarrowing] = useState<Narrowing>({ search: '' })
  const { search, ...chosen } = narrowing
  const q = useDebounced(search.trim()) || undefined
  const scope = { period, q, ...chosen }

  return {
    ...narrowing,
    period,
    state,
    rows: usePagedRead(getBoard, { query: { ...scope, state } }),
    totals: useRead(getBoardTotals, { query: scope }, { keepPrevious: true })
      .data,
    show: (view) => router.setParams(view),
    narrow: (change) => setNarrowing({ ...narrowing, ...change }),
  }
}
