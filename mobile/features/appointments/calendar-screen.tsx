import { useLocalSearchParams } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import { listAppointments, listSlots } from '@portal/contract/appointments'
import { day as dayField } from '@portal/contract/fields'
import {
  dayInPeriod,
  instantOf,
  periodOf,
  shiftPeriod,
} from '@portal/domain/days'
import { Section } from '@/components/data'
import { StackScreen, useIsWide } from '@/components/layout'
import { PeriodStepper } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { thisMonth, today, useFormat } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { AppointmentList } from './appointment-list'
import { useAppointmentsText } from './appointments-text'
import { DaySlots } from './day-slots'
import { MonthGrid } from './month-grid'
import { SlotSheet } from './slot-sheet'
import { byDay, nextFreeStart } from './slot-times'
import type { ReactNode } from 'react'
import type { Slot } from '@portal/contract/appointments'
import type { Day, Period } from '@portal/domain/days'
import type { PagedRead } from '@/lib/api'

const startOf = (month: Period): string =>
  instantOf(dayInPeriod(month, 1)).toISOString()

function useMonthSlots(month: Period): PagedRead<Slot> {
  const slots = usePagedRead(
    listSlots,
    {
      query: {
        from: startOf(month),
        to: startOf(shiftPeriod(month, 1)),
        limit: 500,
      },
    },
    { keepPrevious: false },
  )
  const isIdle = !slots.isFetching && !slots.error
  useEffect(() => {
    if (isIdle) void slots.loadMore()
  }, [isIdle, slots])
  return slots
}

function Calendar({ firstDay }: { firstDay: Day }): ReactNode {
  const t = useAppointmentsText()
  const format = useFormat()
  const isWide = useIsWide()
  const [day, setDay] = useState(firstDay)
  const [adding, setAdding] = useState(false)
  const pending = usePagedRead(listAppointments, {
    query: { status: 'pending', limit: 10 },
  })
  const slots = useMonthSlots(periodOf(day))
  const days = useMemo(() => byDay(slots.items), [slots.items])
  const daySlots = days.get(day) ?? []

  return (
    <StackScreen
      title={t('title')}
      add={{ label: t('addSlot'), onPress: () => setAdding(true) }}
    >
      {pending.items.length > 0 && (
        <Section icon="hourglass-outline" title={t('pending')}>
          <AppointmentList query={pending} named />
        </Section>
      )}
      <View className={cn('gap-6', isWide && 'flex-row items-start')}>
        <Section
          icon="calendar-outline"
          title={t('calendar')}
          className={cn(isWide && 'w-96')}
        >
          <PeriodStepper
            label={t('calendar')}
            value={periodOf(day)}
            onChange={(month) =>
              setDay(month === thisMonth() ? today() : dayInPeriod(month, 1))
            }
          />
          <MonthGrid
            value={day}
            onChange={setDay}
            slotsOn={(each) => days.get(each)?.length ?? 0}
          />
        </Section>
        <Section
          icon="time-outline"
          title={format.longDay(day)}
          className={cn(isWide && 'flex-1')}
        >
          <DaySlots day={day} slots={daySlots} month={slots} />
        </Section>
      </View>
      {adding && (
        <SlotSheet
          start={nextFreeStart(day, daySlots.at(-1), new Date())}
          onAdded={setDay}
          onClose={() => setAdding(false)}
        />
      )}
    </StackScreen>
  )
}

/** Opens on the `day` in the address, or on today. */
export function CalendarScreen(): ReactNode {
  const given = dayField.safeParse(useLocalSearchParams().day).data
  return <Calendar key={given} firstDay={given ?? today()} />
}
