import { sampleQuestions } from '@portal/contract/assistant'
import { ok, separationCases } from '#/testing/separation/cases'
import type { Call } from '#/testing/separation/cases'

const lines = [{ number: 'A-1', date: '2027-01-02', net: '1.00', vat_rate: 0 }]

export default separationCases({
  async seed({ staff, login, client, mark }) {
    const request = { client_ids: [client.id], category: 'other', note: mark }
    await ok(staff.post('/requests', request))
    await ok(login.post('/assistant', { text: 'eksik evrak' }))
    const text = `A-1;02.01.2027;${mark};100;20`
    return { drafts: (await ok(staff.post('/assistant', { text }))).id }
  },
  routes: (id) => [
    ...sampleQuestions.office.map(({ en }): Call => [
      'POST /assistant',
      { text: en },
    ]),
    'GET /chat',
    [`GET /chat/${id.drafts}/drafts`, undefined, { as: 'staff' }],
    [
      `POST /chat/${id.drafts}/invoices`,
      { client_id: id.client, lines },
      { as: 'staff' },
    ],
  ],
  tables: { chat_messages: 'user' },
})
