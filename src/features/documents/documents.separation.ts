import { paperPdf } from '#/demo/papers/paper-pdf'
import { upload } from '#/testing/papers'
import { ok, separationCases } from '#/testing/separation/cases'

export default separationCases({
  async seed({ owner, login, client, mark }) {
    const asked = { client_ids: [client.id], category: 'invoice' }
    const request_id: string = (await ok(owner.post('/requests', asked)))
      .items[0].id
    const bytes = await paperPdf([[mark]])
    const send = async (category = 'invoice'): Promise<string> => {
      const name = `fatura ${mark}.pdf`
      return (await ok(upload(login, { name, bytes, category, request_id }))).id
    }
    const [document, trashed] = [await send('certificate'), await send()]
    await ok(owner.delete(`/documents/${trashed}`))
    await ok(owner.get(`/documents/archive?client_id=${client.id}`))
    await ok(login.post('/download-tickets', { path: '/documents/archive' }))
    return { request: request_id, document, trashed, unseen: await send() }
  },
  routes: (id) => {
    const filter = `client_id=${id.client}&request_id=${id.request}`
    return [
      [
        'POST /documents',
        { category: 'invoice', client_id: id.client, request_id: id.request },
        { file: ['fatura.pdf', '%PDF-1.7'] },
      ],
      `GET /documents?${filter}`,
      'GET /documents?q=fatura',
      'GET /documents?deleted=true',
      'GET /documents/inbox',
      `GET /documents/shelves?client_id=${id.client}`,
      `GET /documents/${id.document}`,
      `GET /documents/${id.document}/file`,
      `GET /documents/${id.document}/thumbnail`,
      [`DELETE /documents/${id.unseen}`, undefined, { as: 'client' }],
      `GET /documents/archive?${filter}`,
      `GET /documents/archive/size?${filter}`,
      ['POST /download-tickets', { path: '/documents/archive' }],
      [`PATCH /documents/${id.document}`, { client_id: id.client }],
      [`POST /documents/${id.document}/reject`, { reason: 'Okunmuyor' }],
      ['POST /documents/accept', { ids: [id.document] }],
      ['POST /documents/accept', { client_id: id.client }],
      ['POST /documents/unaccept', { ids: [id.document] }],
      `POST /documents/${id.trashed}/restore`,
    ]
  },
  tables: {
    documents: 'client',
    document_words: 'client',
    document_exports: 'user',
    download_tickets: 'user',
    storage_use: 'owner',
  },
})
