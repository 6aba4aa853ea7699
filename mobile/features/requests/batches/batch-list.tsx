import { listBatches } from '@portal/contract/request-batches'
import { Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { Badge } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { useFormat } from '@/lib/i18n'
import { stateLooks, useSubject } from '../request-looks'
import { useRequestsText } from '../requests-text'
import { StateBar, completion } from '../state-bar'
import type { ReactNode } from 'react'
import type { ListProps } from '../request-list'

export function BatchList({
  header,
  selectedId,
  onOpen,
}: ListProps): ReactNode {
  const t = useRequestsText()
  const format = useFormat()
  const subject = useSubject()
  const list = usePagedRead(listBatches, { query: { limit: 10 } })

  return (
    <PagedList
      query={list}
      extraData={selectedId}
      header={header}
      empty={t('batch.empty')}
      renderItem={({ progress, ...batch }) => {
        const { done, total } = completion(progress)
        const who =
          batch.client_name ?? t('clients', { count: batch.client_count })
        return (
          <Row
            title={subject(batch.categories, batch.period)}
            subtitle={`${who} · ${format.relativeInstant(batch.created_at)}`}
            selected={batch.id === selectedId}
            onPress={() => onOpen(batch.id)}
            badges={
              <>
                {total > 0 ? (
                  <Badge
                    tone={done === total ? 'good' : 'quiet'}
                    label={t('batch.progress', { done, total })}
                  />
                ) : (
                  <Badge label={t('state.cancelled')} />
                )}
                {progress.overdue > 0 && (
                  <Badge
                    {...stateLooks.overdue}
                    label={`${t('state.overdue')}: ${progress.overdue}`}
                  />
                )}
                {batch.standing_id && (
                  <Badge icon="repeat" label={t('batch.standing')} />
                )}
              </>
            }
          >
            {total > 0 && <StateBar counts={progress} />}
          </Row>
        )
      }}
    />
  )
}
