import { ok, separationCases } from '#/testing/separation/cases'

export default separationCases({
  async seed({ owner, staff, login, client, mark }) {
    const { id, code } = await ok(
      staff.post(
        `/clients/${client.id}/invite`,
        { email: `${mark}@example.com` },
        { 'idempotency-key': mark },
      ),
    )
    await ok(owner.post(`/logins/${login.id}/reset-code`))
    return { invite: id, code }
  },
  routes: (id) => [
    `POST /clients/${id.client}/invite`,
    ['POST /invites', { client_ids: [id.client] }],
    ['POST /invites/sheet', { codes: [id.code] }],
    'GET /invites/missing',
    `DELETE /invites/${id.invite}`,
    `GET /clients/${id.client}/logins`,
    `DELETE /clients/${id.client}/logins/${id.login}`,
    `POST /clients/${id.client}/logins/${id.login}/keep`,
    'GET /logins/to-review',
    `POST /logins/${id.login}/reset-code`,
  ],
  tables: {
    invites: 'staff',
    client_logins: 'client',
    reset_codes: 'owner',
    stored_replies: 'user',
    mail_outbox: 'job',
  },
})
