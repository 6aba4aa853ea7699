import { z } from 'zod'
import { MAX_IDS, email, id, idParams, ids } from './fields'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, OWNER, route } from './route'
import { sheetMediaTypes } from './sheets'

export const INVITE_DAYS = 14
export const RESET_CODE_HOURS = 24

/** Shown once: only its hash is stored. */
export const issuedCode = z.object({
  code: z.string(),
  link: z.string(),
  expires_at: z.string(),
})
export type IssuedCode = z.output<typeof issuedCode>

const clientInvite = issuedCode.extend({
  id: z.string(),
  client_id: z.string(),
  client_name: z.string(),
  email: z.string().nullable(),
  mailed: z.boolean(),
})
export type ClientInvite = z.output<typeof clientInvite>

const sendMail = z.boolean().default(true)

export const inviteClient = route({
  method: 'POST',
  path: '/clients/{id}/invite',
  summary: 'Invite a client, replacing an open invite to the same address',
  access: OFFICE,
  params: idParams,
  body: z.object({
    email: email.nullish().meta({
      description:
        "The client's own address by default. With null, whoever accepts gives theirs.",
    }),
    send_mail: sendMail,
  }),
  reply: clientInvite,
  status: 201,
})

export const inviteClients = route({
  method: 'POST',
  path: '/invites',
  summary: 'Invite many clients at their own addresses, all or none',
  access: OFFICE,
  body: z.object({ client_ids: ids.min(1), send_mail: sendMail }),
  reply: z.object({ items: z.array(clientInvite) }),
  status: 201,
})

export const listUninvited = route({
  method: 'GET',
  path: '/invites/missing',
  summary: 'The clients with neither a login nor an open invite',
  access: OFFICE,
  reply: z.object({ ids: z.array(z.string()) }),
})

export const inviteSheet = route({
  method: 'POST',
  path: '/invites/sheet',
  summary: 'A spreadsheet of links for the given codes, while they are open',
  access: OFFICE,
  body: z.object({ codes: z.array(z.string().max(40)).min(1).max(MAX_IDS) }),
  file: [sheetMediaTypes.xlsx],
})

export const revokeInvite = route({
  method: 'DELETE',
  path: '/invites/{id}',
  summary: 'Revoke an open invite',
  access: OFFICE,
  params: idParams,
})

const openInvite = z.object({
  id: z.string(),
  email: z.string().nullable(),
  invited_by_name: z.string().nullable(),
  expires_at: z.string(),
  expired: z.boolean(),
})
export type OpenInvite = z.output<typeof openInvite>

const clientLogin = z.object({
  user_id: z.string(),
  client_id: z.string(),
  client_name: z.string(),
  display_name: z.string(),
  email: z.string().nullable(),
  joined_at: z.string(),
  invited_by_name: z.string().nullable(),
  needs_review: z.boolean().meta({
    description: 'Whoever invited this login has since lost the client',
  }),
})
export type ClientLogin = z.output<typeof clientLogin>

export const listClientLogins = route({
  method: 'GET',
  path: '/clients/{id}/logins',
  summary: "A client's logins and open invites",
  access: OFFICE,
  params: idParams,
  reply: z.object({
    logins: z.array(clientLogin),
    invites: z.array(openInvite),
  }),
})

const loginParams = z.object({ id, user_id: id })

export const removeLogin = route({
  method: 'DELETE',
  path: '/clients/{id}/logins/{user_id}',
  summary: 'Take a client away from a login',
  access: OFFICE,
  params: loginParams,
})

export const listLoginsToReview = route({
  method: 'GET',
  path: '/logins/to-review',
  summary: 'Logins invited by staff who have since lost the client',
  access: OWNER,
  query: pageQuery,
  reply: pageOf(clientLogin),
})

export const keepLogin = route({
  method: 'POST',
  path: '/clients/{id}/logins/{user_id}/keep',
  summary: 'Confirm a login that was put up for review',
  access: OWNER,
  params: loginParams,
})

export const issueResetCode = route({
  method: 'POST',
  path: '/logins/{id}/reset-code',
  summary: 'A code with which a staff member or a client sets a new password',
  access: OWNER,
  params: idParams,
  reply: issuedCode,
  status: 201,
})

export const archivedNotInvited = refusal(
  409,
  'client_archived',
  (name: string) => ({
    en: `${name} is archived. Restore the client before inviting them.`,
    tr: `${name} arşivde. Davet etmeden önce mükellefi arşivden çıkarın.`,
  }),
)
