import { expect, test } from 'vitest'
import { requestStages, stateOf } from './collection'
import { dayAt } from './days'

const dueOn28 = { stage: 'waiting', due_date: '2027-01-28' } as const

test('a request turns overdue at midnight in Istanbul', () => {
  expect(stateOf(dueOn28, dayAt('2027-01-28T20:59:59Z'))).toBe('waiting')
  expect(stateOf(dueOn28, dayAt('2027-01-28T21:00:00Z'))).toBe('overdue')
})

test('only a waiting request with a due date can be overdue', () => {
  const late = requestStages.filter(
    (stage) => stateOf({ ...dueOn28, stage }, '2027-06-01') === 'overdue',
  )
  expect(late).toEqual(['waiting'])
  expect(stateOf({ ...dueOn28, due_date: null }, '2199-01-01')).toBe('waiting')
})
