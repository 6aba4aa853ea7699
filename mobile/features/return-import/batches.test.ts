import { expect, it } from 'vitest'
import { inBatches } from './batches'

const pdfs = (length, size = 30_000) =>
  Array.from({ length }, (_, index) => ({ name: `${index}.pdf`, size }))

it('sends every file once, in order, with a ZIP or a large file alone', () => {
  const files = [
    ...pdfs(120),
    { name: 'OCAK.ZIP', size: 1 },
    ...pdfs(2),
    ...pdfs(2, 17_000_000),
  ]
  const batches = inBatches(files)
  expect(batches.map((batch) => batch.length)).toEqual([50, 50, 20, 1, 2, 1, 1])
  expect(batches.flat()).toEqual(files)
})
