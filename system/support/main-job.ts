import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'
import { expect } from 'vitest'
import { dayAt, yearOf } from '@portal/domain/days'
import { PASSWORD, newAddress } from '#/testing/accounts'
import { formOf } from '#/testing/http-caller'
import { call, must, openOffice } from './calls'
import type { Office } from './calls'

/** Register a client, ask for a paper, receive it, mark the return. Then each kind of worker. */
export async function doMainJob(origin: string): Promise<Office> {
  const office = await openOffice(origin)
  const { token, clientIds } = office
  const asOwner = (line: string, body?: object): ReturnType<typeof must> =>
    must(origin, { line, token, body })

  const { code } = await asOwner(`POST /clients/${clientIds[0]}/invite`, {
    email: newAddress(),
  })
  const client = await must(origin, {
    line: 'POST /auth/invite/accept',
    body: { code, password: PASSWORD },
  })
  const { items } = await asOwner('POST /requests', {
    client_ids: [clientIds[0]],
    category: 'invoice',
    note: 'Aralık faturaları',
  })

  const pdf = await PDFDocument.create()
  pdf.addPage().drawText('Fatura')
  const bytes = Buffer.from(await pdf.save())
  const paper = await must(origin, {
    line: 'POST /documents',
    token: client.token,
    body: formOf({ category: 'invoice', request_id: items[0].id }, [
      'a.pdf',
      bytes,
    ]),
  })
  const line = `GET /documents/${paper.id}/file`
  expect((await call(origin, { line, token })).bytes).toEqual(bytes)
  expect(await asOwner(`GET /requests/${items[0].id}`)).toMatchObject({
    status: 'fulfilled',
  })

  const today = dayAt(new Date())
  const table = await asOwner(`GET /returns?type=vat&year=${yearOf(today)}`)
  const filed = { status: 'filed', filed_at: today }
  expect(
    await asOwner(`PUT /returns/${table.items[0].cells.at(-1).id}`, filed),
  ).toMatchObject(filed)

  const photo = await sharp({
    create: { width: 400, height: 300, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer()
  await asOwner(`GET /documents/${paper.id}/thumbnail`)
  await asOwner('GET /documents/archive')
  await asOwner('POST /assistant', formOf({}, ['fis.png', photo]))
  await asOwner('POST /returns/import', formOf({}, ['beyanname.pdf', bytes]))
  await asOwner(
    'POST /clients/import?dry_run=true',
    formOf({}, ['liste.csv', 'Unvan;VKN\nEge Gıda;1234567890\n']),
  )
  return office
}
