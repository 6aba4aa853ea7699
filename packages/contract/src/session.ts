import { z } from 'zod'
import { roles } from './enums'

export const profile = z.object({
  id: z.string(),
  role: z.enum(roles),
  office_id: z.string(),
  client_id: z.string().nullable(),
  display_name: z.string(),
  email: z.string().nullable(),
  office_name: z.string(),
  client_name: z.string().nullable(),
})
export type Profile = z.infer<typeof profile>

export const signedIn = z.object({ token: z.string(), profile })
export type SignedIn = z.infer<typeof signedIn>
