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
function isClosedByOffice({ stage, outcome }: Progress): boolean {
  return stage === 'cancelled' || outcome === 'on_paper' || outcome === 'closed'
}

/** Accepting what has come so far does not end a request: the client may have more. */
function withFiles({ stage, outcome }: Progress, unreviewed: number): Progress {
  const saidAll = outcome === 'all_sent'
  const sent = saidAll ? 'all_sent' : 'some_sent'
  const complete = saidAll || stage === 'accepted'
  return {
    stage: complete && unreviewed === 0 ? 'accepted' : sent,
    outcome: saidAll ? outcome : null,
    reopened: false,
  }
}

/** A file that is accepted already, as the office's own are, puts nothing back under review. */
export function afterArrival(before: Progress, accepted = false): Progress {
  if (isClosedByOffice(before)) return before
  return accepted && before.stage === 'accepted' ? before : withFiles(before, 1)
}

/** After files were accepted, withdrawn, deleted, restored or moved. */
export function afterFileChange(before: Progress, tally: FileTally): Progress {
  if (isClosedByOffice(before) || before.reopened) return before
  if (tally.files > 0) return withFiles(before, tally.unreviewed)
  if (before.outcome === 'nothing') return before
  return { stage: 'waiting', outcome: null, reopened: false }
}

/** After the office accepted files and said that it waits for no more. */
export function afterClosing(before: Progress, tally: FileTally): Progress {
  const next = afterFileChange(before, tally)
  return next.stage === 'some_sent' && tally.unreviewed === 0
    ? { ...next, stage: 'accepted' }
    : next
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
