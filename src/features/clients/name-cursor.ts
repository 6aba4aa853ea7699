import { z } from 'zod'
import { id } from '@portal/contract/fields'
import { readCursor } from '#/db/paging'

const cursorKey = z.tuple([z.string().regex(/^[ -~]*$/), id])

/** The sort key and id that a list of clients by name goes on from. Without a cursor, they come before all. */
export function readNameCursor(cursor: string | undefined): [string, string] {
  return (
    readCursor(cursor, cursorKey) ?? [
      '',
      '00000000-0000-0000-0000-000000000000',
    ]
  )
}
