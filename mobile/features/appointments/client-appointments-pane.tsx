import { listAppointments } from '@portal/contract/appointments'
import { EmptyState, QueryState } from '@/components/data'
import { usePagedRead } from '@/lib/api'
import { AppointmentList } from './appointment-list'
import { useAppointmentsText } from './appointments-text'
import type { ReactNode } from 'react'

/** One client's appointments, the latest first. */
export function ClientAppointmentsPane({
  clientId,
}: {
  clientId?: string
}): ReactNode {
  const t = useAppointmentsText()
  const appointments = usePagedRead(
    listAppointments,
    { query: { client_id: clientId, latest_first: true, limit: 5 } },
    { keepPrevious: false },
  )
  return (
    <QueryState query={appointments}>
      {(items) =>
        items.length > 0 ? (
          <AppointmentList query={appointments} />
        ) : (
          <EmptyState icon="calendar-outline" message={t('none')} />
        )
      }
    </QueryState>
  )
}
