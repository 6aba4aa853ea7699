import { z } from 'zod'
import { explainProblem } from '@portal/contract/invoices'
import { says } from '@portal/contract/issues'
import { lineOf, readCells } from '@portal/domain/invoice-cells'
import type { InvoiceCells } from '@portal/domain/invoice-cells'

/** Turns what was typed into a line that the server accepts. */
export const typedInvoice = z
  .custom<InvoiceCells>()
  .transform((cells, context) => {
    const reading = readCells(cells)
    for (const problem of reading.problems) {
      const issue = says(explainProblem(problem), [problem.field])
      context.addIssue({ code: 'custom', ...issue })
    }
    return lineOf(reading) ?? z.NEVER
  })
