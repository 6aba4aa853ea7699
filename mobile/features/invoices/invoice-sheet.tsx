import { useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'
import { invoiceFieldNames } from '@portal/contract/invoices'
import { cellsOf, invoiceFields, readCells } from '@portal/domain/invoice-cells'
import { VAT_RATES } from '@portal/domain/vat'
import { FormSheet } from '@/components/layout'
import { Chips, DateField, Text, TextField } from '@/components/ui'
import { useForm } from '@/lib/form'
import { useLanguage } from '@/lib/i18n'
import { halfWidth } from '@/lib/theme/large-text'
import { typedInvoice } from './invoice-form'
import { useInvoicesText } from './invoices-text'
import type { ReactNode } from 'react'
import type {
  InvoiceCells,
  InvoiceField,
  InvoiceLine,
} from '@portal/domain/invoice-cells'
import type { ButtonProps } from '@/components/ui/button'

interface InvoiceSheetProps {
  title: string
  initial: InvoiceCells
  /** Opens with the faults already marked. */
  showFaults?: boolean
  submitLabel?: string
  secondary?: ButtonProps
  onSubmit: (line: InvoiceLine, cells: InvoiceCells) => unknown
  onClose: () => void
  children?: ReactNode
}

/** One invoice line's form, for a saved invoice and a draft alike. */
export function InvoiceSheet({
  initial,
  showFaults,
  onSubmit,
  children,
  ...sheet
}: InvoiceSheetProps): ReactNode {
  const t = useInvoicesText()
  const language = useLanguage()
  const form = useForm({
    schema: typedInvoice,
    initial,
    async onSubmit(line, cells) {
      await onSubmit(line, cells)
      sheet.onClose()
    },
  })
  const markFaults = useEffectEvent(() => form.validate(invoiceFields))
  useEffect(() => {
    if (showFaults) markFaults()
  }, [showFaults])

  const { values } = readCells(form.values)
  const workedOut = cellsOf(values)
  const labelOf = (field: InvoiceField): string =>
    invoiceFieldNames[field][language]
  const amountField = (field: 'net' | 'vat' | 'total'): ReactNode => (
    <TextField
      kind="decimal"
      label={labelOf(field)}
      placeholder={workedOut[field]}
      {...form.field(field)}
    />
  )
  // A rate that is no longer allowed stays in sight until another is chosen.
  const rates = [...new Set([...VAT_RATES, values.vat_rate ?? 0])]

  return (
    <FormSheet form={form} {...sheet}>
      {children}
      <View className="flex-row flex-wrap gap-3">
        <TextField
          className={halfWidth()}
          label={labelOf('number')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('number')}
        />
        <DateField
          className={halfWidth()}
          label={labelOf('date')}
          {...form.field('date')}
          value={values.date ?? ''}
        />
      </View>
      <TextField
        optional
        kind="name"
        label={labelOf('counterparty')}
        {...form.field('counterparty')}
      />
      {amountField('net')}
      <Chips
        label={labelOf('vat_rate')}
        options={rates.map((rate) => ({
          value: String(rate),
          label: t('rate', { rate }),
        }))}
        {...form.field('vat_rate')}
        value={workedOut.vat_rate}
      />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-3">
          <View className={halfWidth()}>{amountField('vat')}</View>
          <View className={halfWidth()}>{amountField('total')}</View>
        </View>
        <Text variant="small" tone="quiet">
          {t('workedOut')}
        </Text>
      </View>
    </FormSheet>
  )
}
