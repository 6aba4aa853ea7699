import { documentChange, updateDocument } from '@portal/contract/documents'
import { categories } from '@portal/contract/enums'
import { FormSheet } from '@/components/layout'
import { Chips, Notice, PeriodField } from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { useCommonText } from '@/lib/i18n'
import { useDocumentsText } from '../documents-text'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'

export function RefileSheet({
  document: { id, category, period, client_id },
  onClose,
}: {
  document: ClientDocument
  onClose: () => void
}): ReactNode {
  const t = useViewerText()
  const words = useDocumentsText()
  const common = useCommonText()
  const update = useWrite(updateDocument)
  const form = useForm({
    schema: documentChange,
    initial: { category, period: period ?? '', client_id },
    toInput: (values) => ({ ...values, period: values.period || null }),
    async onSubmit(body) {
      await update.run({ params: { id }, body })
      toast.show(common('saved'))
      onClose()
    },
  })
  return (
    <FormSheet title={t('refileTitle')} form={form} onClose={onClose}>
      <Chips
        label={words('category')}
        options={categories.map((value) => ({
          value,
          label: common(`category.${value}`),
        }))}
        {...form.field('category')}
      />
      <PeriodField optional label={words('period')} {...form.field('period')} />
      <ClientField
        {...form.field('client_id')}
        onChange={(chosen) => form.set('client_id', chosen ?? client_id)}
      />
      {form.values.client_id !== client_id && (
        <Notice tone="waiting" message={t('moveWarning')} />
      )}
    </FormSheet>
  )
}
