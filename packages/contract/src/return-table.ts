import { z } from 'zod'
import { clientFilter } from './clients'
import { flag, id, period } from './fields'
import { pageOf, pageQuery } from './paging'
import { OFFICE, SIGNED_IN, route } from './route'
import { sheetMediaTypes } from './sheets'
import { cell, namedCell, taxType, year } from './returns'

const tableFilters = clientFilter.extend({
  type: taxType,
  year,
  client_id: id.optional(),
  missing: flag.optional().meta({
    description:
      'Only clients with a pending return for a period that has ended.',
  }),
})
export type TableFilters = z.output<typeof tableFilters>

const tableRow = z.object({
  client_id: z.string(),
  client_name: z.string(),
  cells: z.array(cell),
})
export type TableRow = z.infer<typeof tableRow>

export const listReturns = route({
  method: 'GET',
  path: '/returns',
  summary: 'The return table: clients by months, for one type and year',
  access: SIGNED_IN,
  query: tableFilters.extend(pageQuery.shape),
  reply: pageOf(tableRow),
})

const tally = { period: z.string(), filed: z.number(), pending: z.number() }
const monthTotal = z.object({ ...tally, overdue: z.number() })
export type MonthTotal = z.infer<typeof monthTotal>

export const getReturnTotals = route({
  method: 'GET',
  path: '/returns/totals',
  summary: 'The table’s totals for each month that has returns',
  access: OFFICE,
  query: tableFilters,
  reply: z.object({ items: z.array(monthTotal) }),
})

export const exportReturns = route({
  method: 'GET',
  path: '/returns/export',
  summary: 'The return table as a spreadsheet',
  access: OFFICE,
  query: tableFilters,
  file: [sheetMediaTypes.xlsx],
})

export const worklistViews = [
  'pending',
  'ready',
  'waiting',
  'overdue',
  'filed',
] as const
export type WorklistView = (typeof worklistViews)[number]

const worklistFilters = clientFilter.extend({
  month: period.optional().meta({
    description: 'The month of the due dates; this month by default.',
  }),
  show: z
    .enum(worklistViews)
    .default('pending')
    .meta({ description: '`overdue` covers every month.' }),
  type: taxType.optional(),
})
export type WorklistFilters = z.output<typeof worklistFilters>

const worklistRow = namedCell.extend({
  papers: z.enum(['not_asked', 'waiting', 'in']),
})
export type WorklistRow = z.infer<typeof worklistRow>

export const listWorklist = route({
  method: 'GET',
  path: '/returns/worklist',
  summary: 'Returns of every type that fall due in a month, by date',
  access: OFFICE,
  query: worklistFilters.extend(pageQuery.shape),
  reply: pageOf(worklistRow),
})

const deadline = z.object({
  type: taxType,
  due_date: z.string(),
  ...tally,
  filed: z
    .number()
    .nullable()
    .meta({ description: 'Not counted for earlier months.' }),
})
export type Deadline = z.infer<typeof deadline>

export const getReturnOutlook = route({
  method: 'GET',
  path: '/returns/outlook',
  summary:
    'Progress on each deadline of this month and the next, and on earlier ones with overdue returns',
  access: OFFICE,
  reply: z.object({ items: z.array(deadline) }),
})
