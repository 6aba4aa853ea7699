import { listDeletionRequests } from '@portal/contract/deletion'
import { dayAt } from '@portal/domain/days'
import { EmptyState, Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Badge } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { stacked, useCommonText, useFormat } from '@/lib/i18n'
import { useDeletionText } from './deletion-text'
import type { ReactNode } from 'react'
import type { DeletionRequest } from '@portal/contract/deletion'

function DeletionRow({ request }: { request: DeletionRequest }): ReactNode {
  const t = useDeletionText()
  const common = useCommonText()
  const format = useFormat()
  const { closes_office, display_name, done_at } = request
  return (
    <Row
      icon={closes_office ? 'business-outline' : 'person-outline'}
      title={
        closes_office ? t('list.office') : (display_name ?? t('list.erased'))
      }
      subtitle={stacked(
        request.email,
        t('list.asked', {
          role: common(`role.${request.role}`),
          date: format.day(dayAt(request.created_at)),
        }),
      )}
      badges={
        <Badge
          tone={done_at ? 'good' : 'waiting'}
          label={t(done_at ? 'list.done' : 'list.due', {
            date: format.day(done_at ? dayAt(done_at) : request.due_date),
          })}
        />
      }
    />
  )
}

export function DeletionsScreen(): ReactNode {
  const t = useDeletionText()
  const requests = usePagedRead(listDeletionRequests, {})
  return (
    <StackScreen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      scroll={false}
    >
      <PagedList
        query={requests}
        empty={<EmptyState icon="trash-outline" message={t('list.none')} />}
        renderItem={(request: DeletionRequest) => (
          <DeletionRow request={request} />
        )}
      />
    </StackScreen>
  )
}
