import { requestChange, updateRequest } from '@portal/contract/requests'
import { FormSheet } from '@/components/layout'
import { DateField, TextField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today } from '@/lib/i18n'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'
import type { DocumentRequest } from '@portal/contract/requests'

export function ReopenSheet({
  request,
  onClose,
}: {
  request: DocumentRequest
  onClose: () => void
}): ReactNode {
  const t = useRequestsText()
  const update = useWrite(updateRequest)
  const form = useForm({
    schema: requestChange,
    initial: { reason: '', due_date: request.due_date ?? '' },
    toInput: ({ reason, due_date }) => ({
      status: 'open',
      reason,
      due_date: due_date || null,
    }),
    async onSubmit(body) {
      await update.run({ params: { id: request.id }, body })
      onClose()
      toast.show(t('done.reopened'))
    },
  })
  return (
    <FormSheet
      title={t('action.reopen')}
      subtitle={request.client_name}
      submitLabel={t('action.reopen')}
      form={form}
      onClose={onClose}
    >
      <TextField
        multiline
        optional
        label={t('reason')}
        hint={t('reasonHint')}
        {...form.field('reason')}
      />
      <DateField
        optional
        label={t('label.dueDate')}
        min={today()}
        {...form.field('due_date')}
      />
    </FormSheet>
  )
}
