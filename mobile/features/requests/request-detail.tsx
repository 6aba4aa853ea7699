import { useLocalSearchParams } from 'expo-router'
import { getRequest } from '@portal/contract/requests'
import { Card, LabelValue, QueryState, Section } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Notice, Text } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useFormat } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { RequestFiles } from '../documents/request-files'
import { useRemindersText } from '../reminders/reminders-text'
import { AnswerButtons } from './answer-buttons'
import { OfficeActions } from './office-actions'
import { StateBadge } from './request-badges'
import { useSubject } from './request-looks'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'
import type { DocumentRequest } from '@portal/contract/requests'

function Facts({ request }: { request: DocumentRequest }): ReactNode {
  const t = useRequestsText()
  const reminders = useRemindersText()
  const format = useFormat()
  const isOffice = useHome() === '/office'
  const { due_date, last_reminded_at, note } = request
  return (
    <Card>
      <LabelValue
        label={t('label.state')}
        value={<StateBadge request={request} />}
      />
      <LabelValue
        label={t('label.dueDate')}
        value={due_date && format.day(due_date)}
      />
      <LabelValue
        label={t('label.asked')}
        value={format.relativeInstant(request.created_at)}
      />
      {isOffice && (
        <LabelValue
          label={reminders('lastReminded')}
          value={last_reminded_at && format.relativeInstant(last_reminded_at)}
        />
      )}
      {note ? (
        <Text selectable className="border-t border-line pt-3">
          {note}
        </Text>
      ) : null}
    </Card>
  )
}

export function RequestDetail({ id }: { id: string }): ReactNode {
  const t = useRequestsText()
  const subject = useSubject()
  const isOffice = useHome() === '/office'
  const read = useRead(getRequest, { params: { id } })
  const { data } = read

  return (
    <StackScreen
      width="narrow"
      title={data ? subject(data.category, data.period) : t('one')}
      subtitle={isOffice ? data?.client_name : null}
    >
      <QueryState query={read}>
        {(request) => (
          <>
            {request.reason && (
              <Notice
                tone="waiting"
                title={t('reopenedBecause')}
                message={request.reason}
              />
            )}
            <Section
              icon="information-circle-outline"
              title={t('label.details')}
            >
              <Facts request={request} />
              {!isOffice && <AnswerButtons request={request} />}
            </Section>
            {isOffice && <OfficeActions request={request} />}
            <Section icon="attach" title={t('label.files')}>
              <RequestFiles requestId={id} />
            </Section>
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}

export function RequestScreen(): ReactNode {
  return <RequestDetail id={useLocalSearchParams<{ id: string }>().id} />
}
