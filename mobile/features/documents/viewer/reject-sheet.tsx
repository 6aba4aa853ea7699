import { rejectDocument, rejection } from '@portal/contract/document-review'
import { FormSheet } from '@/components/layout'
import { Chips, TextField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'

const readyReasons = [
  'blurred',
  'cut',
  'wrongPeriod',
  'wrongPaper',
  'locked',
] as const

export function RejectSheet({
  id,
  onClose,
  onDone,
}: {
  id: string
  onClose: () => void
  onDone: () => void
}): ReactNode {
  const t = useViewerText()
  const reject = useWrite(rejectDocument)
  const form = useForm({
    schema: rejection,
    initial: { reason: '' },
    async onSubmit(body) {
      await reject.run({ params: { id }, body })
      toast.show(t('rejected'))
      onClose()
      onDone()
    },
  })
  const reason = form.field('reason')
  return (
    <FormSheet
      destructive
      title={t('rejectTitle')}
      subtitle={t('rejectHint')}
      submitLabel={t('reject')}
      form={form}
      onClose={onClose}
    >
      <Chips
        hideLabel
        label={t('readyReasons')}
        value={reason.value}
        onChange={reason.onChange}
        options={readyReasons
          .map((key) => t(`reasons.${key}`))
          .map((label) => ({ value: label, label }))}
      />
      <TextField label={t('reason')} {...reason} />
    </FormSheet>
  )
}
