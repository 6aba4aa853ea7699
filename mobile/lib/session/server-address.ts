import { refusal } from '@portal/contract/refusal'

const badAddress = refusal(422, 'bad_server_address', {
  en: 'Enter the address that your office gave you, such as portal.example.com.',
  tr: 'Ofisinizin verdiği adresi yazın; örneğin portal.example.com.',
})

const notEncrypted = refusal(422, 'server_not_encrypted', {
  en: 'This address is not encrypted. The app connects only to https:// addresses.',
  tr: 'Bu adres şifreli değil. Uygulama yalnızca https:// adreslerine bağlanır.',
})

/** The origin of a typed address or an invite link. Only a development build takes http. */
export function originOf(
  address: string,
  allowHttp: boolean = __DEV__,
): string {
  const typed = address.trim()
  let url: URL
  try {
    url = new URL(typed.includes('://') ? typed : `https://${typed}`)
  } catch {
    throw badAddress()
  }
  if (url.protocol === 'http:' && !allowHttp) throw notEncrypted()
  if (!/^https?:$/.test(url.protocol) || url.username) throw badAddress()
  return url.origin
}
