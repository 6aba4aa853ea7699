import { Fragment, useState } from 'react'
import { View } from 'react-native'
import { listClientReturns } from '@portal/contract/returns'
import { yearOf } from '@portal/domain/days'
import { periodNowDue } from '@portal/domain/return-periods'
import { EmptyState, QueryState, Section } from '@/components/data'
import { YearStepper } from '@/components/ui'
import { useRead } from '@/lib/api'
import { thisMonth, today } from '@/lib/i18n'
import { useReturnsText } from './returns-text'
import type { ReactNode } from 'react'
import type { CellWithFiles } from '@portal/contract/returns'

interface ReturnsByYearProps {
  clientId: string

  renderCell: (cell: CellWithFiles) => ReactNode
}

/** A client's returns of every type, newest first. Periods that have not begun show only once filed. */
export function ReturnsByYear({
  clientId,
  renderCell,
}: ReturnsByYearProps): ReactNode {
  const t = useReturnsText()
  const month = thisMonth()
  const params = { id: clientId }
  // In January the work is on last year, unless the client is newer than that.
  const dueYear = yearOf(periodNowDue('vat', today()))
  const isNew =
    useRead(listClientReturns, { params, query: { year: dueYear } }).data?.items
      .length === 0
  const [chosen, setChosen] = useState<number>()
  const year = chosen ?? (isNew ? yearOf(month) : dueYear)
  const returns = useRead(listClientReturns, { params, query: { year } })
  return (
    <Section
      title={t('title')}
      icon="calendar-outline"
      action={<YearStepper value={year} onChange={setChosen} />}
      className="gap-5"
    >
      <QueryState query={returns}>
        {({ items }) => {
          const begun = items.filter(
            (cell) => cell.period <= month || cell.status === 'filed',
          )
          return (
            <View className="gap-2">
              {begun.length === 0 && (
                <EmptyState message={t('noneInYear', { year })} />
              )}
              {begun.map((cell) => (
                <Fragment key={cell.id}>{renderCell(cell)}</Fragment>
              ))}
            </View>
          )
        }}
      </QueryState>
    </Section>
  )
}
