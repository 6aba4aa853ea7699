import { useState } from 'react'
import { View } from 'react-native'
import { listSlots, requestAppointment } from '@portal/contract/appointments'
import { dayAt } from '@portal/domain/days'
import { EmptyState, QueryState, Section, ShowMore } from '@/components/data'
import { FormSheet, TabScreen } from '@/components/layout'
import { Chip, Notice, Text, TextField } from '@/components/ui'
import { usePagedRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { useFormat } from '@/lib/i18n'
import { useAppointmentsText } from './appointments-text'
import { ClientAppointmentsPane } from './client-appointments-pane'
import { byDay, timeSpan } from './slot-times'
import type { ReactNode } from 'react'
import type { Slot } from '@portal/contract/appointments'

function RequestSheet({
  slot,
  onClose,
}: {
  slot: Slot
  onClose: () => void
}): ReactNode {
  const t = useAppointmentsText()
  const format = useFormat()
  const request = useWrite(requestAppointment)
  const form = useForm({
    schema: requestAppointment.body,
    initial: { slot_id: slot.id, note: '' },
    async onSubmit(body) {
      await request.run({ body })
      toast.show(t('sent'))
      onClose()
    },
  })
  return (
    <FormSheet
      title={t('ask')}
      form={form}
      submitLabel={t('send')}
      onClose={onClose}
    >
      <Notice
        icon="calendar-outline"
        title={format.longDay(dayAt(slot.starts_at))}
        message={timeSpan(slot)}
      />
      <TextField optional multiline label={t('note')} {...form.field('note')} />
    </FormSheet>
  )
}

export function BookAppointmentScreen(): ReactNode {
  const t = useAppointmentsText()
  const format = useFormat()
  const slots = usePagedRead(listSlots, { query: { limit: 24 } })
  const [chosen, setChosen] = useState<Slot>()
  return (
    <TabScreen title={t('title')} width="narrow">
      <Section icon="calendar-outline" title={t('mine')}>
        <ClientAppointmentsPane />
      </Section>
      <Section
        icon="time-outline"
        title={t('openTimes')}
        hint={slots.items.length > 0 ? t('openTimesHint') : undefined}
      >
        <QueryState query={slots}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState message={t('noOpenTimes')} />
            ) : (
              [...byDay(items)].map(([day, ofDay]) => (
                <View key={day} className="gap-1">
                  <Text variant="label">{format.longDay(day)}</Text>
                  <View className="flex-row flex-wrap gap-x-2">
                    {ofDay.map((slot) => (
                      <Chip
                        key={slot.id}
                        label={timeSpan(slot)}
                        onPress={() => setChosen(slot)}
                      />
                    ))}
                  </View>
                </View>
              ))
            )
          }
        </QueryState>
        <ShowMore query={slots} />
      </Section>
      {chosen && (
        <RequestSheet slot={chosen} onClose={() => setChosen(undefined)} />
      )}
    </TabScreen>
  )
}
