import { z } from 'zod'
import { createSlot, slotFields } from '@portal/contract/appointments'
import { dayAt, instantOf, timeAt } from '@portal/domain/days'
import { FormSheet } from '@/components/layout'
import { Chips, DateField, TimeField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today } from '@/lib/i18n'
import { useAppointmentsText } from './appointments-text'
import type { ReactNode } from 'react'
import type { Day } from '@portal/domain/days'

const LENGTHS = [15, 20, 30, 45, 60, 90, 120]

// The time's field keeps the name `starts_at`, so that the server's faults show beside it.
const typedSlot = slotFields.extend({
  day: z.string().min(1),
  starts_at: z.string().min(1),
})

interface SlotSheetProps {
  start: Date
  onAdded: (day: Day) => void
  onClose: () => void
}

export function SlotSheet({
  start,
  onAdded,
  onClose,
}: SlotSheetProps): ReactNode {
  const t = useAppointmentsText()
  const create = useWrite(createSlot)
  const form = useForm({
    schema: typedSlot,
    initial: { day: dayAt(start), starts_at: timeAt(start), minutes: 30 },
    async onSubmit(typed) {
      const starts_at = instantOf(typed.day, typed.starts_at).toISOString()
      await create.run({ body: { starts_at, minutes: typed.minutes } })
      toast.show(t('slotAdded'))
      onAdded(typed.day)
      onClose()
    },
  })
  return (
    <FormSheet title={t('addSlot')} form={form} onClose={onClose}>
      <DateField label={t('date')} min={today()} {...form.field('day')} />
      <TimeField label={t('start')} {...form.field('starts_at')} />
      <Chips
        label={t('length')}
        options={LENGTHS.map((count) => ({
          value: count,
          label: t('minutes', { count }),
        }))}
        {...form.field('minutes')}
      />
    </FormSheet>
  )
}
