import * as api from '@portal/contract/invoices'
import { sendWorkbook } from '#/integrations/sheets/workbook'
import * as service from './invoice-service'
import { invoiceSheet } from './invoice-sheet'
import type { Feature } from '#/integrations/feature'

export const invoicesFeature: Feature = {
  name: 'invoices',
  routes({ serve, serveOpen }) {
    serve(api.listInvoices, ({ scope, query }) =>
      service.listInvoices(scope, query),
    )
    serve(api.createInvoices, ({ scope, body }) =>
      service.createInvoices(scope, body, 'manual'),
    )
    serve(api.correctInvoice, ({ scope, params, body }) =>
      service.correctInvoice(scope, params.id, body),
    )
    serve(api.deleteInvoice, ({ scope, params }) =>
      service.removeInvoice(scope, params.id),
    )
    serveOpen(api.exportInvoices, async ({ inScope, query, ...call }) => {
      const { name, invoices } = await inScope((scope) =>
        service.invoicesToExport(scope, query),
      )
      return sendWorkbook(call.reply, invoiceSheet(invoices, call.language), {
        name,
      })
    })
  },
}
