import {
  getImportTemplate,
  importClients,
} from '@portal/contract/client-import'
import { exportClients } from '@portal/contract/clients'
import { sheetLimits } from '@portal/contract/sheets'
import { dayAt } from '@portal/domain/days'
import { withFile } from '#/integrations/http/multipart'
import { sendWorkbook } from '#/integrations/sheets/workbook'
import { readForExport } from '../client-service'
import { readClientList } from './client-list'
import { clientTable, templateTable } from './client-cells'
import { describePlan } from './describe-plan'
import { previewImport, runImport } from './import-service'
import type { Router } from '#/integrations/http/router'
import type { Services } from '#/integrations/services'

const TEMPLATE_NAME = { tr: 'Mükellef şablonu', en: 'Client template' }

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
      const list = await readClientList(path, options)
      const [transaction, work] = query.dry_run
        ? [inScope, previewImport]
        : [once, runImport]
      return transaction(async (scope) =>
        describePlan(await work(scope, list.clients, options), list, language),
      )
    })
  })

  serveOpen(getImportTemplate, ({ reply, query, language }) =>
    sendWorkbook(reply, templateTable(language), {
      name: TEMPLATE_NAME[language],
      format: query.format,
    }),
  )

  serveOpen(exportClients, async ({ reply, query, language, inScope }) => {
    const table = clientTable(
      await inScope((scope) => readForExport(scope, query)),
      language,
    )
    return sendWorkbook(reply, table, {
      name: `${table.name} ${dayAt(clock())}`,
      format: query.format,
    })
  })
}
