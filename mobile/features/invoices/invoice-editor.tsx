import {
  correctInvoice,
  createInvoices,
  deleteInvoice,
} from '@portal/contract/invoices'
import { blankCells, cellsOf } from '@portal/domain/invoice-cells'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { today, useCommonText } from '@/lib/i18n'
import { InvoiceSheet } from './invoice-sheet'
import { useInvoicesText } from './invoices-text'
import type { ReactNode } from 'react'
import type { Invoice } from '@portal/contract/invoices'

export function NewInvoice(props: {
  clientId: string
  onClose: () => void
}): ReactNode {
  const t = useInvoicesText()
  const common = useCommonText()
  const create = useWrite(createInvoices)
  return (
    <InvoiceSheet
      title={t('add')}
      initial={{ ...blankCells, date: today() }}
      onClose={props.onClose}
      onSubmit={async (line) => {
        await create.run({ body: { client_id: props.clientId, lines: [line] } })
        toast.show(common('saved'))
      }}
    />
  )
}

export function InvoiceCorrection({
  invoice,
  onClose,
}: {
  invoice: Invoice
  onClose: () => void
}): ReactNode {
  const t = useInvoicesText()
  const common = useCommonText()
  const correct = useWrite(correctInvoice)
  const remove = useWrite(deleteInvoice)
  const params = { id: invoice.id }

  async function askAndDelete(): Promise<void> {
    const sure = await confirm({
      title: t('deleteQuestion', { number: invoice.number }),
      message: t('deleteWarning'),
      confirmLabel: common('delete'),
      destructive: true,
    })
    if (!sure) return
    await remove.run({ params })
    onClose()
    toast.show(t('deleted'))
  }

  return (
    <InvoiceSheet
      title={t('correct')}
      initial={cellsOf(invoice)}
      onClose={onClose}
      secondary={{
        label: common('delete'),
        variant: 'danger',
        onPress: askAndDelete,
      }}
      onSubmit={async (body) => {
        await correct.run({ params, body })
        toast.show(common('saved'))
      }}
    />
  )
}
