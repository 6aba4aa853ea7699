import type { Page } from '@portal/contract/paging'

const LARGEST_PAGE = 500

/** Every row of a list, for "select all", which must reach past what has been scrolled to. */
export async function readAllPages<T>(
  read: (page: { limit: number; cursor?: string }) => Promise<Page<T>>,
): Promise<Array<T>> {
  const items: Array<T> = []
  let cursor: string | undefined
  do {
    const page = await read({ limit: LARGEST_PAGE, cursor })
    items.push(...page.items)
    cursor = page.next_cursor ?? undefined
  } while (cursor)
  return items
}
