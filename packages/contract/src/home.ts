import { z } from 'zod'
import { SIGNED_IN, route } from './route'

export const firstSteps = ['clients', 'invites', 'requests'] as const
export type FirstStep = (typeof firstSteps)[number]

export const home = z.object({
  new_uploads: z.number(),
  open_requests: z.number(),
  pending_appointments: z.number(),
  returns_due: z.number(),
  tasks_due: z.number(),
  started: z
    .record(z.enum(firstSteps), z.boolean())
    .describe('Which first steps of a new office have been taken'),
})
export type Home = z.infer<typeof home>

export const getHome = route({
  method: 'GET',
  path: '/home',
  summary: 'Counts of what waits, among the clients that the caller may see',
  access: SIGNED_IN,
  reply: home,
})
