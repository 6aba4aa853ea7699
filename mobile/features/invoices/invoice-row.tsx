import { View } from 'react-native'
import { explainProblem, invoiceFieldNames } from '@portal/contract/invoices'
import { invoiceFields } from '@portal/domain/invoice-cells'
import { Row } from '@/components/data'
import { useIsWide } from '@/components/layout'
import { Badge, Text, Touchable } from '@/components/ui'
import { useFormat, useLanguage } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { useInvoicesText } from './invoices-text'
import type { ReactNode } from 'react'
import type {
  InvoiceCells,
  InvoiceField,
  InvoiceProblem,
  InvoiceValues,
} from '@portal/domain/invoice-cells'

const columns: Record<InvoiceField, string> = {
  number: 'w-40',
  date: 'w-24',
  counterparty: 'flex-1',
  net: 'w-28 text-right',
  vat_rate: 'w-16 text-right',
  vat: 'w-28 text-right',
  total: 'w-28 text-right',
}

/** Stands above the rows where they form a table. */
export function InvoiceHeadings(): ReactNode {
  const language = useLanguage()
  return (
    useIsWide() && (
      <View className="-mb-3 flex-row gap-3 border-b border-line-strong px-3 py-2">
        {invoiceFields.map((field) => (
          <Text
            key={field}
            variant="label"
            tone="quiet"
            className={columns[field]}
          >
            {invoiceFieldNames[field][language]}
          </Text>
        ))}
      </View>
    )
  )
}

interface InvoiceRowProps {
  values: InvoiceValues
  /** Shown where a value could not be read. */
  cells?: InvoiceCells
  problems?: Array<InvoiceProblem>
  /** In place of the values, where none could be read. */
  unread?: string
  onPress: () => void
}

function useShown({ values, cells }: InvoiceRowProps): InvoiceCells {
  const t = useInvoicesText()
  const format = useFormat()
  const { date, net, vat_rate: rate, vat, total } = values
  const orRaw = (field: InvoiceField, text: string | null): string =>
    text || cells?.[field] || '—'
  return {
    number: orRaw('number', values.number),
    date: orRaw('date', date && format.day(date)),
    counterparty: orRaw('counterparty', values.counterparty),
    net: orRaw('net', net && format.money(net)),
    vat_rate: orRaw('vat_rate', rate === null ? null : t('rate', { rate })),
    vat: orRaw('vat', vat && format.money(vat)),
    total: orRaw('total', total && format.money(total)),
  }
}

/** A table's line at a desk, and an outlined row on a phone. Red while it has a problem. */
export function InvoiceRow(props: InvoiceRowProps): ReactNode {
  const { values, problems = [], unread, onPress } = props
  const t = useInvoicesText()
  const language = useLanguage()
  const shown = useShown(props)
  const faults =
    unread === undefined
      ? problems.map(
          (problem) =>
            `${invoiceFieldNames[problem.field][language]} – ${explainProblem(problem)[language]}`,
        )
      : [t('unreadLine')]
  const marks = faults.length > 0 && (
    <View className="-ml-2 shrink flex-row flex-wrap">
      {faults.map((fault) => (
        <Badge key={fault} tone="bad" icon="alert-circle" label={fault} />
      ))}
    </View>
  )

  if (!useIsWide()) {
    const sums = t('sums', { ...shown, rate: shown.vat_rate })
    return (
      <Row
        testID="invoice-row"
        onPress={onPress}
        badges={
          <View className="-mt-1 flex-1 gap-1">
            {unread === undefined && (
              <Text variant="small" tone="quiet">
                {sums}
              </Text>
            )}
            {marks}
          </View>
        }
        className={cn(marks && 'border-bad bg-bad-tint web:hover:bg-bad-tint')}
        title={unread ?? (values.counterparty || shown.number)}
        {...(unread === undefined && {
          subtitle: `${shown.number} · ${shown.date}`,
          value: shown.total,
        })}
      />
    )
  }
  return (
    <Touchable
      testID="invoice-row"
      onPress={onPress}
      className={cn(
        'min-h-11 justify-center gap-1 border-b border-line px-3 py-2',
        marks ? 'bg-bad-tint' : 'web:hover:bg-canvas',
      )}
    >
      {unread === undefined ? (
        <View className="flex-row gap-3">
          {invoiceFields.map((field) => {
            const faulty = problems.some((problem) => problem.field === field)
            return (
              <Text
                key={field}
                numberOfLines={1}
                variant={faulty || field === 'total' ? 'strong' : 'body'}
                tone={faulty ? 'bad' : 'ink'}
                className={columns[field]}
              >
                {shown[field]}
              </Text>
            )
          })}
        </View>
      ) : (
        <Text numberOfLines={2}>{unread}</Text>
      )}
      {marks}
    </Touchable>
  )
}
