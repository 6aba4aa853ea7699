import { View } from 'react-native'
import { periodOf } from '@portal/domain/days'
import { Text, Touchable } from '@/components/ui'
import { today, useFormat } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { useAppointmentsText } from './appointments-text'
import { weeksOf } from './slot-times'
import type { ReactNode } from 'react'
import type { Day } from '@portal/domain/days'

interface MonthGridProps {
  value: Day
  onChange: (day: Day) => void
  slotsOn: (day: Day) => number
}

/** The chosen day's month, with a dot on each day that has slots. */
export function MonthGrid({
  value,
  onChange,
  slotsOn,
}: MonthGridProps): ReactNode {
  const t = useAppointmentsText()
  const format = useFormat()
  const weeks = weeksOf(periodOf(value))

  function cell(day: Day): ReactNode {
    if (periodOf(day) !== periodOf(value))
      return <View key={day} className="flex-1" />
    const isChosen = day === value
    const count = slotsOn(day)
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isChosen}
        aria-label={t('dayWithSlots', { day: format.longDay(day), count })}
        onPress={() => onChange(day)}
        className={cn(
          'min-h-11 flex-1 items-center justify-center gap-0.5 rounded-control',
          day === today() && 'bg-brand-tint',
          isChosen && 'bg-brand',
        )}
      >
        <Text
          variant={count > 0 ? 'strong' : 'body'}
          tone={isChosen ? 'inverse' : 'ink'}
        >
          {Number(day.slice(8))}
        </Text>
        <View
          className={cn(
            'h-1.5 w-1.5 rounded-full',
            count > 0 && (isChosen ? 'bg-paper' : 'bg-brand'),
          )}
        />
      </Touchable>
    )
  }

  return (
    <View role="radiogroup" aria-label={t('calendar')}>
      <View className="flex-row pb-1">
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="label"
            tone="quiet"
            className="flex-1 text-center"
          >
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(cell)}
        </View>
      ))}
    </View>
  )
}
