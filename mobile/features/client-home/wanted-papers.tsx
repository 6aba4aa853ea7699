import { router } from 'expo-router'
import { categories } from '@portal/contract/enums'
import { listRequests } from '@portal/contract/requests'
import {
  EmptyState,
  Grid,
  QueryState,
  Section,
  ShowMore,
} from '@/components/data'
import { Notice } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { CompanySwitcher } from '../account/company-switcher'
import { AnswerButtons } from '../requests/answer-buttons'
import { RequestRow } from '../requests/request-row'
import { useRequestsText } from '../requests/requests-text'
import { useClientHomeText } from './client-home-text'
import type { ReactNode } from 'react'
import type { DocumentRequest } from '@portal/contract/requests'
import type { PagedRead } from '@/lib/api'

const NO_DUE_DATE = '9999'

/** Nothing here changes with an upload, so no card moves under the thumb. */
function mostUrgentFirst(a: DocumentRequest, b: DocumentRequest): number {
  return (
    (a.due_date ?? NO_DUE_DATE).localeCompare(b.due_date ?? NO_DUE_DATE) ||
    a.created_at.localeCompare(b.created_at) ||
    categories.indexOf(a.category) - categories.indexOf(b.category)
  )
}

export function useWantedPapers(): PagedRead<DocumentRequest> {
  return usePagedRead(listRequests, { query: { collecting: true } })
}

export function WantedPapers(): ReactNode {
  const t = useClientHomeText()
  const requests = useRequestsText()
  const list = useWantedPapers()

  return (
    <Section icon="paper-plane-outline" title={t('wanted')}>
      <QueryState query={list}>
        {(items) =>
          items.length === 0 ? (
            <>
              <EmptyState
                icon="checkmark-circle-outline"
                message={t('nothingWanted')}
              />
              {/* A reminder may have been about another of the login's companies. */}
              <CompanySwitcher labelled />
            </>
          ) : (
            <Grid columns={1} wideColumns={2}>
              {[...items].sort(mostUrgentFirst).map((request) => (
                <RequestRow
                  key={request.id}
                  request={request}
                  className="grow justify-between"
                  tone={request.overdue ? 'bad' : 'brand'}
                  onPress={() => router.push(`/client/requests/${request.id}`)}
                >
                  {request.reason && (
                    <Notice
                      tone="waiting"
                      title={requests('reopenedBecause')}
                      message={request.reason}
                    />
                  )}
                  <AnswerButtons request={request} />
                </RequestRow>
              ))}
            </Grid>
          )
        }
      </QueryState>
      <ShowMore query={list} />
    </Section>
  )
}
