import { taxTypeNames } from '@portal/contract/returns'
import { Row } from '@/components/data'
import { Badge, IconButton } from '@/components/ui'
import { dotted, useCommonText, useFormat, useLanguage } from '@/lib/i18n'
import { useAuditText } from './audit-text'
import { factsOf } from './event-facts'
import type { ReactNode } from 'react'
import type { AuditEvent } from '@portal/contract/audit'
import type { AuditAction, AuditSubject } from '@portal/contract/enums'
import type { IconName, Tone } from '@/components/ui'

const looks: Record<AuditAction, [IconName, Tone]> = {
  download: ['eye-outline', 'quiet'],
  export: ['share-outline', 'waiting'],
  import: ['enter-outline', 'brand'],
  create: ['add', 'good'],
  update: ['create-outline', 'brand'],
  delete: ['trash-outline', 'bad'],
}

const SENT: Array<AuditSubject> = ['request', 'reminder']

export function EventRow({
  event,
  onPerson,
}: {
  event: AuditEvent
  /** Narrows the trail to this event's actor. */
  onPerson?: () => void
}): ReactNode {
  const t = useAuditText()
  const common = useCommonText()
  const format = useFormat()
  const language = useLanguage()
  const { type, category, period, file_name, outcome } = factsOf(event)
  const [icon, tone] = looks[event.action]
  const name = event.actor_name
  const who = dotted(format.relativeInstant(event.at), name ?? t('nobody'))
  const what = dotted(
    event.subject_name ?? file_name,
    type && taxTypeNames[type][language],
    category && common(`category.${category}`),
    period && format.period(period),
  )
  const isSending = event.action === 'create' && SENT.includes(event.subject)
  const act = `${t(`subject.${event.subject}`)} ${t(`action.${isSending ? 'send' : event.action}`)}`
  const client = event.client_name === name ? null : event.client_name
  return (
    <Row
      icon={icon}
      tone={tone}
      title={what ? `${act}: ${what}` : act}
      subtitle={client ? `${who}\n${client}` : who}
      badges={outcome && <Badge label={t(`outcome.${outcome}`)} />}
      trailing={
        name &&
        onPerson && (
          <IconButton
            icon="funnel-outline"
            tone="quiet"
            label={t('onlyPerson', { name })}
            onPress={onPerson}
          />
        )
      }
    />
  )
}
