import {
  getImportTemplate,
  importClients,
} from '@portal/contract/client-import'
import { exportClients } from '@portal/contract/clients'
import { sheetTooHeavy } from '@portal/contract/sheet-refusals'
import { sheetLimits, sheetMediaTypes } from '@portal/contract/sheets'
import { dayAt } from '@portal/domain/days'
import { withFile } from '#/integrations/http/multipart'
import { sendFile } from '#/integrations/http/send-file'
import { writeWorkbook } from '#/integrations/sheets/workbook'
import { WorkerFailure, defineWorker } from '#/integrations/workers/workers'
import { readForExport } from '../client-service'
import { clientTable, templateTable } from './client-cells'
import { describePlan } from './describe-plan'
import { previewImport, runImport } from './import-service'
import type { FastifyReply } from 'fastify'
import type { SheetFormat } from '@portal/contract/sheets'
import type { Router } from '#/integrations/http/router'
import type { Services } from '#/integrations/services'
import type { Table } from '#/integrations/sheets/write-sheet'
import type * as clientList from './client-list.worker'

const inWorker = defineWorker<typeof clientList>({
  name: 'client-list',
  beside: import.meta.url,
  // A preview is read again at each change of its options, and once more to import it.
  idleMs: 60_000,
})

const TEMPLATE_NAME = { tr: 'Mükellef şablonu', en: 'Client template' }

async function sendTable(
  reply: FastifyReply,
  name: string,
  format: SheetFormat,
  table: Table,
): Promise<FastifyReply> {
  const body = await writeWorkbook(table, format)
  return sendFile(reply, {
    body,
    type: sheetMediaTypes[format],
    name: `${name}.${format}`,
  })
}

export function serveClientLists(
  { serveOpen }: Router,
  { files, clock }: Services,
): void {
  serveOpen(importClients, ({ request, query, language, inScope, once }) => {
    const rules = {
      store: files,
      form: importClients.form,
      maxFileBytes: sheetLimits.bytes,
    }
    return withFile(request, rules, async ({ path }, options) => {
      const list = await inWorker('readClientList', {
        path,
        columns: options.columns,
      }).catch((error: unknown) => {
        throw error instanceof WorkerFailure ? sheetTooHeavy() : error
      })
      const [transaction, work] = query.dry_run
        ? [inScope, previewImport]
        : [once, runImport]
      return transaction(async (scope) =>
        describePlan(await work(scope, list.clients, options), list, language),
      )
    })
  })

  serveOpen(getImportTemplate, ({ reply, query, language }) =>
    sendTable(
      reply,
      TEMPLATE_NAME[language],
      query.format,
      templateTable(language),
    ),
  )

  serveOpen(exportClients, async ({ reply, query, language, inScope }) => {
    const table = clientTable(
      await inScope((scope) => readForExport(scope, query)),
      language,
    )
    return sendTable(
      reply,
      `${table.name} ${dayAt(clock())}`,
      query.format,
      table,
    )
  })
}
