import { router } from 'expo-router'
import { useState } from 'react'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen, useIsWide } from '@/components/layout'
import { NoClients } from '../clients/no-clients'
import { SearchToggle } from '../clients/search-toggle'
import { useRequestsText } from '../requests/requests-text'
import { BoardScope, StateChips } from './board-filters'
import { columnsOf } from './board-links'
import { BoardSummary } from './board-summary'
import { BoardHead, BoardLine } from './board-table'
import { useBoardText } from './board-text'
import { ClientPeriodSheet } from './client-period-sheet'
import { useBoard } from './use-board'
import type { ReactNode } from 'react'
import type { BoardRow } from '@portal/contract/board'
import type { Board } from './use-board'

/** The column headings are the list's first item, so that they can stay in view. */
const HEAD = 'head'
const STICKY = [0]

function NoRows({ board }: { board: Board }): ReactNode {
  const t = useBoardText()
  if (board.search || board.staff_id)
    return <EmptyState message={t('noMatch')} />
  if (board.state) {
    const message = board.state === 'missing' ? 'nobodyMissing' : 'noMatch'
    return <EmptyState message={t(message)} />
  }
  return <NoClients />
}

export function BoardScreen(): ReactNode {
  const t = useBoardText()
  const requests = useRequestsText()
  const isWide = useIsWide()
  const board = useBoard()
  const [filtering, setFiltering] = useState(false)
  const [openId, setOpenId] = useState<string>()
  const { period, rows, totals } = board
  const columns = columnsOf(totals)
  const opened = rows.items.find((row) => row.client_id === openId)
  const isEmpty = rows.items.length === 0
  // A chosen column stays in view over no rows, to be switched off again.
  const hasHead = !isEmpty || Boolean(rows.data && board.category)
  const isInUse = !isEmpty || !rows.data || Boolean(board.state)

  function toggleFilters(): void {
    if (filtering) board.narrow({ search: '', staff_id: undefined })
    setFiltering(!filtering)
  }

  return (
    <StackScreen
      title={t('title')}
      scroll={false}
      actions={<SearchToggle open={filtering} onPress={toggleFilters} />}
      add={{
        label: requests('add'),
        onPress: () => router.push(`/office/requests/new?period=${period}`),
      }}
    >
      <PagedList<BoardRow | typeof HEAD>
        flush
        query={rows}
        items={hasHead ? [HEAD, ...rows.items] : []}
        stickyHeaderIndices={hasHead ? STICKY : undefined}
        keyOf={(row) => (row === HEAD ? HEAD : row.client_id)}
        getItemType={(row) => (row === HEAD ? HEAD : 'line')}
        empty={<NoRows board={board} />}
        footer={hasHead && isEmpty && <NoRows board={board} />}
        header={
          <>
            <BoardScope board={board} open={isWide || filtering} />
            {totals && isInUse && (
              <BoardSummary period={period} clients={totals.clients} />
            )}
            {isInUse && <StateChips board={board} />}
          </>
        }
        renderItem={(row) =>
          row === HEAD ? (
            <BoardHead
              columns={columns}
              totals={totals}
              judged={board.category}
              onJudge={(category) => board.narrow({ category })}
            />
          ) : (
            <BoardLine
              row={row}
              columns={columns}
              period={period}
              onOpen={() => setOpenId(row.client_id)}
            />
          )
        }
      />
      {opened && (
        <ClientPeriodSheet
          row={opened}
          period={period}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </StackScreen>
  )
}
