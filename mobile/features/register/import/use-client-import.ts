import { useRef, useState } from 'react'
import { ApiError } from '@portal/api-client'
import { usualBookType } from '@portal/contract/client-fields'
import { importClients, noNumberColumn } from '@portal/contract/client-import'
import { sheetLimits } from '@portal/contract/sheets'
import { fileTooLarge } from '@portal/contract/upload-refusals'
import { useWatchedWrite } from '@/lib/api/use-watched-write'
import { errorMessage, thisMonth } from '@/lib/i18n'
import type {
  ImportColumn,
  ImportOptions,
  ImportResult,
} from '@portal/contract/client-import'
import type { LocalFile } from '@/lib/device/local-file'

type ImportDefaults = Required<Omit<ImportOptions, 'columns'>>

export const importSteps = ['file', 'columns', 'preview', 'result'] as const
export type ImportStep = (typeof importSteps)[number]

interface ImportState {
  step: ImportStep
  file?: LocalFile
  /** Unknown until the server has read the file. */
  columns?: Array<ImportColumn>
  defaults: ImportDefaults
  /** The latest preview, and at the last step what was really done. */
  result?: ImportResult
  error?: string
}

export interface ClientImport extends ImportState {
  isBusy: boolean
  goTo: (step: ImportStep) => void
  chooseFile: (file: LocalFile) => Promise<void>
  setColumns: (columns: Array<ImportColumn>) => void
  setDefaults: (defaults: Partial<ImportDefaults>) => Promise<void>
  preview: () => Promise<void>
  confirm: () => Promise<void>
}

function failed(error: unknown): Partial<ImportState> {
  const unmatched =
    error instanceof ApiError && error.code === noNumberColumn.code
  return {
    error: errorMessage(error),
    ...(unmatched && {
      step: 'columns',
      columns: error.body.columns as Array<ImportColumn>,
    }),
  }
}

/** The server keeps nothing between steps: the file goes with every preview, and with the import. */
export function useClientImport(): ClientImport {
  const previewing = useWatchedWrite(importClients, { refresh: false })
  const importing = useWatchedWrite(importClients)
  const latest = useRef(0)
  const [state, setState] = useState<ImportState>(() => ({
    step: 'file',
    defaults: {
      company_book_type: usualBookType.company,
      person_book_type: usualBookType.person,
      track_from: thisMonth(),
    },
  }))
  const patch = (changes: Partial<ImportState>): void =>
    setState((current) => ({ ...current, error: undefined, ...changes }))

  async function send(
    changes: Partial<ImportState>,
    dryRun = true,
  ): Promise<void> {
    const { file, columns, defaults } = { ...state, ...changes }
    if (!file) return
    patch(changes)
    const turn = ++latest.current
    try {
      if (file.size > sheetLimits.bytes)
        throw fileTooLarge(file.name, sheetLimits.bytes)
      const fields = {
        ...defaults,
        columns: columns?.map(({ field }) => `${field ?? ''},`).join(''),
      }
      const result = await (dryRun ? previewing : importing).run(
        { query: { dry_run: dryRun } },
        { files: [file], fields },
      )
      if (turn === latest.current)
        patch({
          result,
          columns: result.columns,
          step: dryRun ? 'preview' : 'result',
        })
    } catch (error) {
      if (turn === latest.current) patch(failed(error))
    }
  }

  return {
    ...state,
    isBusy: previewing.isPending || importing.isPending,
    goTo: (step) => patch({ step }),
    chooseFile: (file) =>
      send({ step: 'file', file, columns: undefined, result: undefined }),
    setColumns: (columns) => patch({ columns }),
    setDefaults: (defaults) =>
      send({ defaults: { ...state.defaults, ...defaults } }),
    preview: () => send({}),
    confirm: () => send({}, false),
  }
}
