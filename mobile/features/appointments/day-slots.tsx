import { View } from 'react-native'
import { deleteSlot, listAppointments } from '@portal/contract/appointments'
import { instantOf, shiftDay, timeAt } from '@portal/domain/days'
import { EmptyState, QueryState, Row } from '@/components/data'
import { IconButton } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { AppointmentRow } from './appointment-row'
import { useAppointmentsText } from './appointments-text'
import { timeSpan } from './slot-times'
import type { ReactNode } from 'react'
import type { Slot } from '@portal/contract/appointments'
import type { Day } from '@portal/domain/days'
import type { Read } from '@/lib/api'

export function DaySlots({
  day,
  slots,
  month,
}: {
  day: Day
  slots: Array<Slot>
  /** The read that the slots come from. The day's appointments do not wait for it. */
  month: Read<unknown>
}): ReactNode {
  const t = useAppointmentsText()
  const remove = useWrite(deleteSlot)
  const appointments = useRead(listAppointments, {
    query: {
      from: instantOf(day).toISOString(),
      to: instantOf(shiftDay(day, 1)).toISOString(),
      limit: 500,
    },
  })

  function row(slot: Slot): ReactNode {
    const appointment = appointments.data?.items.find(
      ({ slot_id, status }) => slot_id === slot.id && status !== 'cancelled',
    )
    if (appointment) {
      return <AppointmentRow key={slot.id} appointment={appointment} named />
    }
    const isOpen = slot.state === 'open'
    return (
      <Row
        key={slot.id}
        icon={isOpen ? 'time-outline' : 'lock-closed-outline'}
        title={timeSpan(slot)}
        subtitle={t(isOpen ? 'open' : 'busy')}
        trailing={
          isOpen &&
          new Date(slot.starts_at) > new Date() && (
            <IconButton
              icon="trash-outline"
              label={t('removeSlot', { time: timeAt(slot.starts_at) })}
              onPress={() =>
                remove.fire({ params: { id: slot.id } }, () =>
                  toast.show(t('slotRemoved')),
                )
              }
            />
          )
        }
      />
    )
  }

  return (
    <QueryState query={month}>
      {() =>
        slots.length === 0 ? (
          <EmptyState message={t('noSlots')} />
        ) : (
          <View className="gap-2">{slots.map(row)}</View>
        )
      }
    </QueryState>
  )
}
