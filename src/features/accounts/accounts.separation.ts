import { PASSWORD, givePassword } from '#/testing/accounts'
import { ok, separationCases } from '#/testing/separation/cases'

export default separationCases({
  async seed({ server, login }) {
    await givePassword(server, login)
    const { items } = await ok(login.get('/me/sign-ins'))
    return { signIn: items[0].id }
  },
  routes: (id) => [
    'POST /auth/logout',
    ['POST /auth/company', { client_id: id.client }],
    'GET /me',
    ['PATCH /me', { display_name: 'A new name' }, { as: 'client' }],
    ['PATCH /office', { name: 'A new name' }],
    [
      'POST /me/password',
      { current_password: PASSWORD, password: 'a new password' },
      { as: 'client' },
    ],
    'GET /me/companies',
    'GET /me/sign-ins',
    [`DELETE /me/sign-ins/${id.signIn}`, {}, { as: 'client' }],
    'DELETE /me/sign-ins',
  ],
  tables: { offices: 'everyone', profiles: 'client' },
})
