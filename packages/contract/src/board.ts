import { z } from 'zod'
import { collectionStates } from '@portal/domain/collection'
import { categories } from './enums'
import { id, period, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { OFFICE, route } from './route'

const state = z.enum(collectionStates)

const boardCell = z.object({
  category: z.enum(categories),
  state,
  request_id: z.string().nullable().describe('The least advanced one'),
  file_count: z.number(),
})
export type BoardCell = z.infer<typeof boardCell>

const boardRow = z.object({
  client_id: z.string(),
  client_name: z.string(),
  state: state.describe('That of the least advanced cell that was asked'),
  last_reminded_at: z.string().nullable(),
  cells: z.array(boardCell),
})
export type BoardRow = z.infer<typeof boardRow>

/** `missing` is overdue, waiting or some sent. */
export const boardFilters = ['missing', ...collectionStates] as const

const boardScope = z.object({
  period,
  category: z.enum(categories).optional().describe('Judge by this one alone'),
  staff_id: id.optional(),
  q: text(200).optional().describe("Part of the client's name or number"),
})
export type BoardScope = z.output<typeof boardScope>

const boardQuery = boardScope.extend({
  ...pageQuery.shape,
  state: z.enum(boardFilters).optional(),
})
export type BoardQuery = z.output<typeof boardQuery>

export const getBoard = route({
  method: 'GET',
  path: '/board',
  summary: "Every live client's papers for a period, in Turkish order",
  access: OFFICE,
  query: boardQuery,
  reply: pageOf(boardRow),
})

const boardTotals = z.object({
  clients: z.record(state, z.number()).describe('Clients in each state'),
  categories: z
    .array(
      z.object({
        category: z.enum(categories),
        asked: z.number(),
        complete: z.number(),
      }),
    )
    .describe('Those that were asked of anyone'),
})
export type BoardTotals = z.infer<typeof boardTotals>

export const getBoardTotals = route({
  method: 'GET',
  path: '/board/totals',
  summary: 'The totals of the board',
  access: OFFICE,
  query: boardScope,
  reply: boardTotals,
})
