import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { PagedList } from '@/components/data/paged-list'
import { FormFooter, StackScreen, useIsWide } from '@/components/layout'
import { Chips } from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import { InvoiceHeadings, InvoiceRow } from '@/features/invoices/invoice-row'
import { errorMessage, useCommonText } from '@/lib/i18n'
import { useAssistantText } from './assistant-text'
import { DraftSheet } from './draft-sheet'
import { useDrafts } from './use-drafts'
import type { ReactNode } from 'react'
import type { ConfirmedDrafts } from '@portal/contract/assistant'
import type { DraftLine } from './draft-table'

export function DraftsScreen(): ReactNode {
  const t = useAssistantText()
  const common = useCommonText()
  const isWide = useIsWide()
  const { id } = useLocalSearchParams<{ id: string }>()
  const drafts = useDrafts(id)
  const { table, faulty, clientId, tried, failure, hasRepeats } = drafts
  const [onlyFaulty, setOnlyFaulty] = useState(false)
  const [editing, setEditing] = useState<DraftLine | null>(null)
  const lines = table.data ?? []
  const shown = onlyFaulty ? faulty : lines

  function confirmAll(repeats?: ConfirmedDrafts['repeats']): Promise<void> {
    setOnlyFaulty(faulty.length > 0)
    return drafts.save(repeats)
  }

  function footerError(): string | undefined {
    if (!tried) return undefined
    if (faulty.length > 0) return t('drafts.blocked', { count: faulty.length })
    if (!clientId) return t('drafts.clientNeeded')
    return failure ? errorMessage(failure) : undefined
  }

  return (
    <StackScreen
      title={t('drafts.title')}
      scroll={false}
      footer={
        lines.length > 0 && (
          <FormFooter
            error={footerError()}
            primary={{
              label: hasRepeats
                ? t('drafts.skipRepeats')
                : t('drafts.save', { count: lines.length }),
              onPress: () => confirmAll(hasRepeats ? 'skip' : undefined),
            }}
            secondary={
              hasRepeats
                ? {
                    label: t('drafts.saveRepeats'),
                    onPress: () => confirmAll('save'),
                  }
                : undefined
            }
          />
        )
      }
    >
      <PagedList
        query={table}
        items={shown}
        flush={isWide}
        keyOf={(line) => String(line.position)}
        header={
          table.data && (
            <>
              <ClientField
                label={t('drafts.client')}
                value={clientId}
                onChange={drafts.chooseClient}
                error={
                  tried && !clientId ? t('drafts.clientNeeded') : undefined
                }
              />
              <Chips
                filter
                label={t('drafts.show')}
                value={onlyFaulty}
                onChange={setOnlyFaulty}
                options={[
                  { value: false, label: common('all'), count: lines.length },
                  {
                    value: true,
                    label: t('drafts.faulty'),
                    count: faulty.length,
                  },
                ]}
              />
              {shown.length > 0 && <InvoiceHeadings />}
            </>
          )
        }
        empty={t(lines.length > 0 ? 'drafts.allFixed' : 'drafts.noLines')}
        renderItem={(line) => (
          <InvoiceRow
            {...line}
            unread={line.unread ? line.draft.origin : undefined}
            onPress={() => setEditing(line)}
          />
        )}
      />
      {editing && (
        <DraftSheet
          line={editing}
          onClose={() => setEditing(null)}
          onCorrect={(cells) => drafts.correct(editing.position, cells)}
        />
      )}
    </StackScreen>
  )
}
