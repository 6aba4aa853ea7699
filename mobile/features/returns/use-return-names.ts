import { useMemo } from 'react'
import { taxTypeNames } from '@portal/contract/returns'
import { monthOf, yearOf } from '@portal/domain/days'
import {
  FREQUENCIES_OF,
  MONTHS_IN,
  taxTypes,
} from '@portal/domain/return-periods'
import { useFormat, useLanguage } from '@/lib/i18n'
import { useReturnsText } from './returns-text'
import type { Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Option } from '@/components/ui'

interface Named {
  type: TaxType
  period: Period
  /** The type's usual length when left out. */
  months?: number
}

interface ReturnNames {
  type: (type: TaxType) => string
  /** VAT · December 2026, or Provisional tax · Q4 2026 */
  title: (of: Named) => string
  typeOptions: Array<Option<TaxType>>
}

export function useReturnNames(): ReturnNames {
  const t = useReturnsText()
  const format = useFormat()
  const language = useLanguage()
  return useMemo(() => {
    const nameOf = (type: TaxType): string => taxTypeNames[type][language]
    function periodName({
      type,
      period,
      months = MONTHS_IN[FREQUENCIES_OF[type][0]],
    }: Named): string {
      const [year, month] = [yearOf(period), monthOf(period)]
      if (months === 1 || month % months !== 0) return format.period(period)
      return months === 12
        ? String(year)
        : t('quarter', { year, quarter: month / months })
    }
    return {
      type: nameOf,
      title: (of) => `${nameOf(of.type)} · ${periodName(of)}`,
      typeOptions: taxTypes.map((value) => ({ value, label: nameOf(value) })),
    }
  }, [t, format, language])
}
