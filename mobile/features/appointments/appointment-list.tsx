import { View } from 'react-native'
import { ShowMore } from '@/components/data'
import { AppointmentRow } from './appointment-row'
import type { ReactNode } from 'react'
import type { Appointment } from '@portal/contract/appointments'
import type { PagedRead } from '@/lib/api'

export function AppointmentList({
  query,
  named,
}: {
  query: PagedRead<Appointment>
  named?: boolean
}): ReactNode {
  return (
    <View className="gap-2">
      {query.items.map((each) => (
        <AppointmentRow key={each.id} appointment={each} named={named} />
      ))}
      <ShowMore query={query} />
    </View>
  )
}
