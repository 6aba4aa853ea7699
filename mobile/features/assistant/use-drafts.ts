import { router } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { ApiError } from '@portal/api-client'
import {
  getDrafts,
  linesRepeated,
  saveDrafts,
} from '@portal/contract/assistant'
import { lineOf } from '@portal/domain/invoice-cells'
import { useClient } from '@/features/clients/use-client'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useUnsavedChanges } from '@/lib/form'
import { useAssistantText } from './assistant-text'
import { draftLines } from './draft-table'
import type { ConfirmedDrafts } from '@portal/contract/assistant'
import type { Read } from '@/lib/api'
import type { Corrections, DraftLine } from './draft-table'
import type { InvoiceCells } from '@portal/domain/invoice-cells'

interface Drafts {
  table: Read<Array<DraftLine>>
  faulty: Array<DraftLine>
  clientId: string | null
  /** Saving was tried, so what blocks it is shown. */
  tried: boolean
  failure: unknown
  /** The client already has some of the lines. */
  hasRepeats: boolean
  chooseClient: (id: string | null) => void
  /** Null removes the line. */
  correct: (position: number, cells: InvoiceCells | null) => void
  save: (repeats?: ConfirmedDrafts['repeats']) => Promise<void>
}

/** One message's draft table, from reading to saving. */
export function useDrafts(id: string): Drafts {
  const t = useAssistantText()
  const [clientId, setClientId] = useState<string | null>(null)
  const [corrections, setCorrections] = useState<Corrections>({})
  const [attempt, setAttempt] = useState<{ failure?: unknown; saved?: true }>()
  const write = useWrite(saveDrafts)
  const read = useRead(getDrafts, { params: { id } })
  const client = useClient(clientId).data
  const lines = useMemo(() => {
    const numbers = [client?.tax_no, client?.national_id].flatMap(
      (each) => each ?? [],
    )
    return read.data && draftLines(read.data.drafts, corrections, numbers)
  }, [read.data, corrections, client])
  const faulty = lines?.filter(({ problems }) => problems.length > 0) ?? []
  const hasRepeats =
    attempt?.failure instanceof ApiError &&
    attempt.failure.code === linesRepeated.code

  useUnsavedChanges(Object.keys(corrections).length > 0 && !attempt?.saved)
  useEffect(() => {
    if (attempt?.saved) router.replace(`/office/invoices?client_id=${clientId}`)
  }, [attempt, clientId])

  return {
    table: { ...read, data: lines },
    faulty,
    clientId,
    tried: attempt !== undefined,
    failure: attempt?.failure,
    hasRepeats,
    chooseClient(chosen) {
      setClientId(chosen)
      setAttempt(undefined)
    },
    correct(position, cells) {
      setCorrections((all) => ({ ...all, [position]: cells }))
      if (hasRepeats) setAttempt(undefined)
    },
    async save(repeats) {
      setAttempt({})
      if (!lines || faulty.length > 0 || !clientId) return
      const body = {
        client_id: clientId,
        repeats,
        lines: lines.flatMap((line) => lineOf(line) ?? []),
      }
      try {
        const { items } = await write.run({ params: { id }, body })
        toast.show(t('drafts.saved', { count: items.length }))
        setAttempt({ saved: true })
      } catch (failure) {
        setAttempt({ failure })
      }
    },
  }
}
