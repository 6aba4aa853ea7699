import { writeDay } from '@portal/domain/day-text'
import { dayAt, timeAt } from '@portal/domain/days'
import { listAppointments } from '#/features/appointments/appointment-store'
import { MAX_LISTED, about, itemWords, joined } from './answer'
import type { Findings, Question } from './answer'

export async function upcomingAppointments(
  question: Question,
): Promise<Findings> {
  const { scope, client, say } = question
  const pages = await Promise.all(
    (['approved', 'pending'] as const).map((status) =>
      listAppointments(scope, {
        status,
        client_id: client?.id,
        from: scope.now.toISOString(),
        limit: MAX_LISTED,
      }),
    ),
  )
  const upcoming = pages
    .flatMap(({ items }) => items)
    .sort((one, other) => one.starts_at.localeCompare(other.starts_at))
    .slice(0, MAX_LISTED)
  return {
    lead: about(
      question,
      say(
        upcoming.length > 0
          ? { en: 'The next appointments:', tr: 'Yaklaşan randevular:' }
          : {
              en: 'There is no upcoming appointment.',
              tr: 'Yaklaşan randevu yok.',
            },
      ),
    ),
    items: upcoming.map(({ starts_at, status, ...appointment }) => ({
      ...itemWords(
        question,
        appointment.client_name,
        `${writeDay(dayAt(starts_at))} ${timeAt(starts_at)}`,
        joined(
          status === 'approved'
            ? say({ en: 'Approved', tr: 'Onaylandı' })
            : say({ en: 'Waiting for approval', tr: 'Onay bekliyor' }),
          appointment.note,
        ),
      ),
      tone: status === 'approved' ? 'good' : 'waiting',
      opens: 'appointments',
      client_id: appointment.client_id,
    })),
    screen: {
      opens: 'appointments',
      title: say({ en: 'Appointments', tr: 'Randevular' }),
    },
  }
}
