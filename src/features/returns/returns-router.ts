import * as rules from '@portal/contract/return-rules'
import * as table from '@portal/contract/return-table'
import * as marking from '@portal/contract/return-marking'
import * as api from '@portal/contract/returns'
import { dayAt } from '@portal/domain/days'
import { sendWorkbook } from '#/integrations/sheets/workbook'
import { listClientReturns, readReturn } from './client-returns-service'
import {
  addExtension,
  listExtensions,
  removeExtension,
} from './extension-service'
import { detachFile, markCell, markCells, undoChange } from './marking-service'
import { listObligations, setObligations } from './obligation-service'
import { listTable, readWholeTable, totalTable } from './table-service'
import { tableSheet } from './table-sheet'
import { listWorklist, readOutlook } from './worklist-service'
import type { Feature } from '#/integrations/feature'

export const returnsFeature: Feature = {
  name: 'returns',
  routes({ serve, serveOpen }, { clock }) {
    serve(table.listReturns, ({ scope, query }) => listTable(scope, query))
    serve(table.getReturnTotals, ({ scope, query }) => totalTable(scope, query))
    serveOpen(
      table.exportReturns,
      async ({ inScope, query, language, reply }) => {
        const rows = await readWholeTable(inScope, query)
        const sheet = tableSheet(rows, query, dayAt(clock()), language)
        return sendWorkbook(reply, sheet)
      },
    )

    serve(table.listWorklist, ({ scope, query }) => listWorklist(scope, query))
    serve(table.getReturnOutlook, ({ scope }) => readOutlook(scope))
    serve(api.listClientReturns, ({ scope, params, query }) =>
      listClientReturns(scope, params.id, query.year),
    )

    serve(api.getReturn, ({ scope, params }) => readReturn(scope, params.id))
    serve(marking.setReturn, ({ scope, params, body }) =>
      markCell(scope, params.id, body),
    )
    serve(marking.markReturns, ({ scope, body }) =>
      markCells(scope, body.cells, body),
    )
    serve(marking.undoReturnChange, ({ scope, params }) =>
      undoChange(scope, params.id),
    )
    serve(marking.detachReturnFile, ({ scope, params }) =>
      detachFile(scope, params.id, params.document_id),
    )

    serve(rules.getObligations, ({ scope, params }) =>
      listObligations(scope, params.id),
    )
    serve(rules.setObligations, ({ scope, params, body }) =>
      setObligations(scope, params.id, body),
    )
    serve(rules.listExtensions, ({ scope, query }) =>
      listExtensions(scope, query),
    )
    serve(rules.createExtension, ({ scope, body }) => addExtension(scope, body))
    serve(rules.deleteExtension, ({ scope, params }) =>
      removeExtension(scope, params.id),
    )
  },
}
