import { router, useLocalSearchParams } from 'expo-router'
import { period as periodSchema } from '@portal/contract/fields'
import { getReturnTotals } from '@portal/contract/return-table'
import { taxType } from '@portal/contract/returns'
import { yearOf } from '@portal/domain/days'
import { periodNowDue } from '@portal/domain/return-periods'
import { useRead } from '@/lib/api'
import { thisMonth, today } from '@/lib/i18n'
import type { Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'

export interface TableView {
  type: TaxType
  /** A month that is on screen. Its year is the table's. */
  period: Period
  due: Period
  showType: (type: TaxType) => void
  showPeriod: (period: Period) => void
}

/** Kept in the address, so that a reload shows the same table. It opens at the period now due. */
export function useTableView(): TableView {
  const params = useLocalSearchParams()
  const type = taxType.catch('vat').parse(params.type)
  const chosen = periodSchema.safeParse(params.period).data
  const due = periodNowDue(type, today())
  const totals = useRead(
    getReturnTotals,
    { query: { type, year: yearOf(due) } },
    { enabled: !chosen },
  )
  // An office that began this month has nothing in that period.
  const isNew = totals.data?.items.every((total) => total.period > due)
  return {
    type,
    due,
    period: chosen ?? (isNew ? thisMonth() : due),
    showType: (next) => router.setParams({ type: next }),
    showPeriod: (period) => router.setParams({ period }),
  }
}
