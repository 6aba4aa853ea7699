import { View } from 'react-native'
import { decideAppointment } from '@portal/contract/appointments'
import { dayAt } from '@portal/domain/days'
import { Row } from '@/components/data'
import { Badge, Button, Text } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { isTextLarge } from '@/lib/theme/large-text'
import { useAppointmentsText } from './appointments-text'
import { timeSpan } from './slot-times'
import type { ReactNode } from 'react'
import type {
  Appointment,
  AppointmentStatus,
} from '@portal/contract/appointments'
import type { Tone } from '@/components/ui'

const tones: Record<AppointmentStatus, Tone> = {
  pending: 'waiting',
  approved: 'good',
  cancelled: 'quiet',
}

interface AppointmentRowProps {
  appointment: Appointment
  /** In a list of several clients. */
  named?: boolean
}

export function AppointmentRow({
  appointment,
  named,
}: AppointmentRowProps): ReactNode {
  const t = useAppointmentsText()
  const format = useFormat()
  const isOffice = useProfile().role !== 'client'
  const decide = useWrite(decideAppointment)
  const { id, status, starts_at, note } = appointment
  const when = `${format.longDay(dayAt(starts_at))} ${timeSpan(appointment)}`
  const isLive = status !== 'cancelled' && new Date(starts_at) > new Date()

  const approve = (): Promise<void> =>
    decide.fire({ params: { id }, body: { status: 'approved' } }, () =>
      toast.show(t('approved')),
    )

  async function cancel(): Promise<void> {
    const sure = await confirm({
      title: t('cancelTitle'),
      message: t('cancelMessage', { when }),
      confirmLabel: t('cancelConfirm'),
      cancelLabel: t('keep'),
      destructive: true,
    })
    if (sure)
      await decide.fire({ params: { id }, body: { status: 'cancelled' } }, () =>
        toast.show(t('cancelled')),
      )
  }

  return (
    <Row
      icon="calendar-outline"
      tone={tones[status]}
      title={named ? appointment.client_name : when}
      subtitle={named ? when : null}
      badges={
        <Badge
          tone={tones[status]}
          label={t(`status.${appointment.lapsed ? 'lapsed' : status}`)}
        />
      }
    >
      {(note || isLive) && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
          {note ? (
            <Text className={isTextLarge() ? 'w-full' : 'min-w-28 flex-1'}>
              {note}
            </Text>
          ) : null}
          {isLive && (
            <View className="flex-row gap-2">
              <Button
                variant="secondary"
                size="small"
                label={t('cancel')}
                onPress={cancel}
              />
              {isOffice && status === 'pending' && (
                <Button size="small" label={t('approve')} onPress={approve} />
              )}
            </View>
          )}
        </View>
      )}
    </Row>
  )
}
