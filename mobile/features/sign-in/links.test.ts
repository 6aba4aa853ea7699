import { expect, test } from 'vitest'
import { phoneAppLink, readCodeOrLink } from './links'

const code = '7K2M-9XQD-4TBW-H3ZC'
const server = 'https://portal.example.com:8443'

test('a typed code names no server', () => {
  expect(readCodeOrLink(` ${code}\n`)).toEqual({ code })
})

test('a link is found in a pasted message', () => {
  const message = `Katılmak için: ${server}/app/invite?code=${code}. İyi günler`
  expect(readCodeOrLink(message)).toEqual({ code, server })
})

test('the link into the phone app carries the code and the server', () => {
  const { searchParams } = new URL(phoneAppLink(code, server))
  expect(Object.fromEntries(searchParams)).toEqual({ code, server })
})
