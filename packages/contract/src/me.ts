import { z } from 'zod'
import { displayName, officeName } from './auth'
import { idParams } from './fields'
import { pageOf } from './paging'
import { knownPassword, newPassword } from './passwords'
import { languages } from './phrase'
import { CLIENT, OWNER, SIGNED_IN, route } from './route'
import { profile } from './session'

export const getMe = route({
  method: 'GET',
  path: '/me',
  summary: "One's own profile. Reading it keeps the sign-in alive",
  access: SIGNED_IN,
  reply: profile,
})

export const profileChange = z.object({
  display_name: displayName.optional(),
  language: z.enum(languages).optional().meta({ description: 'Of mail' }),
})
export type ProfileChange = z.output<typeof profileChange>

export const changeMe = route({
  method: 'PATCH',
  path: '/me',
  summary: "Change one's name or language",
  access: SIGNED_IN,
  body: profileChange,
  reply: profile,
})

export const renameOffice = route({
  method: 'PATCH',
  path: '/office',
  summary: 'Rename the office',
  access: OWNER,
  body: z.object({ name: officeName }),
  reply: profile,
})

export const passwordChange = z.object({
  current_password: knownPassword,
  password: newPassword,
})
export type PasswordChange = z.output<typeof passwordChange>

export const changePassword = route({
  method: 'POST',
  path: '/me/password',
  summary: "Change one's password, ending all other sign-ins",
  access: SIGNED_IN,
  body: passwordChange,
})

const company = z.object({ id: z.string(), name: z.string() })
export type Company = z.output<typeof company>

export const listCompanies = route({
  method: 'GET',
  path: '/me/companies',
  summary: 'The clients that this login can switch between',
  access: CLIENT,
  reply: pageOf(company),
})

const signIn = z.object({
  id: z.string(),
  current: z.boolean(),
  user_agent: z.string().nullable(),
  address: z.string().nullable(),
  created_at: z.string(),
  last_seen_at: z.string(),
})
export type SignIn = z.output<typeof signIn>

export const listSignIns = route({
  method: 'GET',
  path: '/me/sign-ins',
  summary: "One's own sign-ins: this one, then the 100 most recently used",
  access: SIGNED_IN,
  reply: pageOf(signIn),
})

export const endSignIn = route({
  method: 'DELETE',
  path: '/me/sign-ins/{id}',
  summary: "End one of one's own sign-ins",
  access: SIGNED_IN,
  params: idParams,
})

export const endOtherSignIns = route({
  method: 'DELETE',
  path: '/me/sign-ins',
  summary: 'End every sign-in but this one',
  access: SIGNED_IN,
})
