import type { Day } from './days'

/** How far one request has come. The API's `status` is a coarser view of it. */
export const requestStages = [
  'waiting',
  'some_sent',
  'all_sent',
  'accepted',
  'cancelled',
] as const
export type RequestStage = (typeof requestStages)[number]

/** The last word on a request: the first two are the client's, the others the office's. */
export const requestOutcomes = [
  'all_sent',
  'nothing',
  'on_paper',
  'closed',
] as const
export type RequestOutcome = (typeof requestOutcomes)[number]

/** The stages in which a request is on the client's home and takes files. */
export const collectingStages = ['waiting', 'some_sent'] as const

/** The stages in which a request's papers are in. */
export const completeStages = ['all_sent', 'accepted'] as const

export const missingStates = ['overdue', ...collectingStages] as const

/** Least advanced first: a cell with several requests shows the earliest. */
export const askedStates = [...missingStates, ...completeStages] as const

export const collectionStates = [...askedStates, 'not_asked'] as const
export type CollectionState = (typeof collectionStates)[number]

export const requestStates = [...askedStates, 'cancelled'] as const
export type RequestState = (typeof requestStates)[number]

export function isCollecting(stage: RequestStage): boolean {
  return stage === 'waiting' || stage === 'some_sent'
}

/** A request is late from the first minute of the day after its due date. */
export function stateOf(
  request: { stage: RequestStage; due_date: Day | null },
  today: Day,
): RequestState {
  const late = request.due_date !== null && request.due_date < today
  return request.stage === 'waiting' && late ? 'overdue' : request.stage
}

export function stageOf(state: RequestState): RequestStage {
  return state === 'overdue' ? 'waiting' : state
}
