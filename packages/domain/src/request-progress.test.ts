import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  REOPENED,
  afterAnswer,
  afterArrival,
  afterClosing,
  afterFileChange,
} from './request-progress'
import type { Progress } from './request-progress'

const ASKED: Progress = { stage: 'waiting', outcome: null, reopened: false }
const tallies = fc
  .tuple(fc.nat(3), fc.nat(3))
  .map(([accepted, unreviewed]) => ({
    files: accepted + unreviewed,
    unreviewed,
  }))

test('files, "that is all" and acceptance move a request forward', () => {
  expect(afterArrival(ASKED).stage).toBe('some_sent')
  const answered = afterAnswer('all_sent', { files: 2, unreviewed: 2 })
  expect(answered.stage).toBe('all_sent')
  expect(afterArrival(answered).stage).toBe('all_sent')
  const accepted = afterFileChange(answered, { files: 3, unreviewed: 0 })
  expect(accepted.stage).toBe('accepted')
  expect(afterFileChange(accepted, { files: 3, unreviewed: 3 })).toEqual(
    answered,
  )
})

test('a file after "nothing this month" takes that answer back', () => {
  const nothing = afterAnswer('nothing', { files: 0, unreviewed: 0 })
  expect(nothing).toMatchObject({ stage: 'all_sent', outcome: 'nothing' })
  expect(afterArrival(nothing)).toEqual(afterArrival(ASKED))
})

test('accepting the other files does not close a reopened request', () => {
  fc.assert(
    fc.property(tallies, (tally) => {
      expect(afterFileChange(REOPENED, tally).stage).toBe('waiting')
      expect(afterClosing(REOPENED, tally).stage).toBe('waiting')
    }),
    { seed: 1 },
  )
  expect(afterArrival(REOPENED).stage).toBe('some_sent')
})

test('after any changes, the stage follows from the files that are there now', () => {
  fc.assert(
    fc.property(fc.array(tallies), tallies, (earlier, now) => {
      const before = earlier.reduce(afterFileChange, ASKED)
      const { stage } = afterFileChange(before, now)
      expect(stage === 'waiting').toBe(now.files === 0)
      expect(stage === 'some_sent').toBe(now.files > 0)
    }),
    { seed: 1 },
  )
})

test('no file changes what the office closed', () => {
  const closed = fc.constantFrom<Progress>(
    { ...ASKED, stage: 'cancelled' },
    { ...ASKED, stage: 'accepted', outcome: 'on_paper' },
    { ...ASKED, stage: 'accepted', outcome: 'closed' },
  )
  fc.assert(
    fc.property(closed, tallies, (before, tally) => {
      expect(afterFileChange(afterArrival(before), tally)).toEqual(before)
      expect(afterClosing(before, tally)).toEqual(before)
    }),
    { seed: 1 },
  )
})
