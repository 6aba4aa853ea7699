import type { RequestOutcome, RequestStage } from './collection'

export interface Progress {
  stage: RequestStage
  outcome: RequestOutcome | null
  /** The office wants more than the files that it has. */
  reopened: boolean
}

/** Files that count: neither rejected nor in the trash. */
export interface FileTally {
  files: number
  unreviewed: number
}

export const REOPENED: Progress = {
  stage: 'waiting',
  outcome: null,
  reopened: true,
}

/** What the office closed by hand, no file and no client opens again. */
export function isClosedByOffice({ stage, outcome }: Progress): boolean {
  return stage === 'cancelled' || outcome === 'on_paper' || outcome === 'closed'
}

function withFiles(
  outcome: RequestOutcome | null,
  unreviewed: number,
): Progress {
  const saidAll = outcome === 'all_sent'
  const sent = saidAll ? 'all_sent' : 'some_sent'
  return {
    stage: unreviewed > 0 ? sent : 'accepted',
    outcome: saidAll ? outcome : null,
    reopened: false,
  }
}

export function afterArrival(before: Progress): Progress {
  return isClosedByOffice(before) ? before : withFiles(before.outcome, 1)
}

/** After files were accepted, withdrawn, deleted, restored or moved. */
export function afterFileChange(before: Progress, tally: FileTally): Progress {
  if (isClosedByOffice(before) || before.reopened) return before
  if (tally.files > 0) return withFiles(before.outcome, tally.unreviewed)
  if (before.outcome === 'nothing') return before
  return { stage: 'waiting', outcome: null, reopened: false }
}

/** After the client's answer; null takes an earlier one back. */
export function afterAnswer(
  answer: 'all_sent' | 'nothing' | null,
  tally: FileTally,
): Progress {
  return afterFileChange(
    { stage: 'all_sent', outcome: answer, reopened: false },
    tally,
  )
}
