import { z } from 'zod'
import { day } from '@portal/contract/fields'
import { shiftDay } from '@portal/domain/days'
import { FormSheet } from '@/components/layout'
import { DateField } from '@/components/ui'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today } from '@/lib/i18n'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'
import type { Day } from '@portal/domain/days'

const EXTENSION_DAYS = 3

interface DueDateSheetProps {
  current: Day | null
  save: (body: { due_date: Day }) => Promise<unknown>
  onClose: () => void
}

export function DueDateSheet({
  current,
  save,
  onClose,
}: DueDateSheetProps): ReactNode {
  const t = useRequestsText()
  const from = current && current > today() ? current : today()
  const form = useForm({
    schema: z.object({ due_date: day }),
    initial: { due_date: shiftDay(from, EXTENSION_DAYS) },
    async onSubmit(body) {
      await save(body)
      onClose()
      toast.show(t('done.moved'))
    },
  })
  return (
    <FormSheet title={t('action.moveDue')} form={form} onClose={onClose}>
      <DateField
        label={t('label.dueDate')}
        min={today()}
        {...form.field('due_date')}
      />
    </FormSheet>
  )
}
