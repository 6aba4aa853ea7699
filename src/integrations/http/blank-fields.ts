import { z } from 'zod'

/**
 * Many programs send `null` or an empty text for what they leave out. Where a
 * field is optional and gives that no meaning of its own, it counts as absent.
 */
export function withoutBlanks(schema: z.ZodType, input: unknown): unknown {
  if (!(schema instanceof z.ZodObject) || typeof input !== 'object')
    return input
  const given = Object.entries(input ?? {})
  const kept = given.filter(([name, value]) => {
    const isBlank = value === null || value === ''
    if (!isBlank || !Object.hasOwn(schema.shape, name)) return true
    const field: z.ZodType = schema.shape[name]
    return field.safeParse(value).success || !field.safeParse(undefined).success
  })
  return kept.length < given.length ? Object.fromEntries(kept) : input
}
