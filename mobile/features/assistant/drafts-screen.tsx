import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { ApiError } from '@portal/api-client'
import {
  getDrafts,
  linesRepeated,
  saveDrafts,
} from '@portal/contract/assistant'
import { getClient } from '@portal/contract/clients'
import { lineOf } from '@portal/domain/invoice-cells'
import { PagedList } from '@/components/data/paged-list'
import { FormFooter, StackScreen, useIsWide } from '@/components/layout'
import { Chips } from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import { InvoiceHeadings, InvoiceRow } from '@/features/invoices/invoice-row'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useUnsavedChanges } from '@/lib/form'
import { errorMessage, useCommonText } from '@/lib/i18n'
import { useAssistantText } from './assistant-text'
import { DraftSheet } from './draft-sheet'
import { draftLines } from './draft-table'
import type { ReactNode } from 'react'
import type { ConfirmedDrafts } from '@portal/contract/assistant'
import type { Read } from '@/lib/api'
import type { Corrections, DraftLine } from './draft-table'

function useDraftLines(
  id: string,
  clientId: string | null,
  corrections: Corrections,
): Read<Array<DraftLine>> {
  const read = useRead(getDrafts, { params: { id } })
  const { data: client } = useRead(
    getClient,
    { params: { id: clientId ?? '' } },
    { enabled: clientId !== null },
  )
  const data = useMemo(() => {
    const numbers = [client?.tax_no, client?.national_id].flatMap(
      (each) => each ?? [],
    )
    return read.data && draftLines(read.data.drafts, corrections, numbers)
  }, [read.data, corrections, client])
  return { ...read, data }
}

export function DraftsScreen(): ReactNode {
  const t = useAssistantText()
  const common = useCommonText()
  const isWide = useIsWide()
  const { id } = useLocalSearchParams<{ id: string }>()
  const [clientId, setClientId] = useState<string | null>(null)
  const [corrections, setCorrections] = useState<Corrections>({})
  const [onlyFaulty, setOnlyFaulty] = useState(false)
  const [editing, setEditing] = useState<DraftLine | null>(null)
  const [attempt, setAttempt] = useState<{ failure?: unknown; saved?: true }>()
  const save = useWrite(saveDrafts)
  const table = useDraftLines(id, clientId, corrections)
  const lines = table.data ?? []
  const faulty = lines.filter(({ problems }) => problems.length > 0)
  const shown = onlyFaulty ? faulty : lines
  const hasRepeats =
    attempt?.failure instanceof ApiError &&
    attempt.failure.code === linesRepeated.code

  useUnsavedChanges(Object.keys(corrections).length > 0 && !attempt?.saved)
  useEffect(() => {
    if (attempt?.saved) router.replace(`/office/invoices?client_id=${clientId}`)
  }, [attempt, clientId])

  async function confirmAll(
    repeats?: ConfirmedDrafts['repeats'],
  ): Promise<void> {
    setAttempt({})
    setOnlyFaulty(faulty.length > 0)
    if (faulty.length > 0 || !clientId) return
    const body = {
      client_id: clientId,
      repeats,
      lines: lines.flatMap((line) => lineOf(line) ?? []),
    }
    try {
      const { items } = await save.run({ params: { id }, body })
      toast.show(t('drafts.saved', { count: items.length }))
      setAttempt({ saved: true })
    } catch (failure) {
      setAttempt({ failure })
    }
  }

  function footerError(): string | undefined {
    if (!attempt) return undefined
    if (faulty.length > 0) return t('drafts.blocked', { count: faulty.length })
    if (!clientId) return t('drafts.clientNeeded')
    return attempt.failure ? errorMessage(attempt.failure) : undefined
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
                onChange={(chosen) => {
                  setClientId(chosen)
                  setAttempt(undefined)
                }}
                error={
                  attempt && !clientId ? t('drafts.clientNeeded') : undefined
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
          onCorrect={(cells) => {
            setCorrections((all) => ({ ...all, [editing.position]: cells }))
            if (hasRepeats) setAttempt(undefined)
          }}
        />
      )}
    </StackScreen>
  )
}
