import { z } from 'zod'

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
  cursor: z.string().max(2000).optional(),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<T> {
  items: Array<T>
  next_cursor: string | null
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{
  items: z.ZodArray<T>
  next_cursor: z.ZodNullable<z.ZodString>
}> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() })
}
