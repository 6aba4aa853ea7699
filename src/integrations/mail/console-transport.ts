import type { MailTransport } from './mail'

/** For the demo, which has no mail server. */
export const printMail: MailTransport = ({ to, subject, text }) => {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text}\n---`)
  return Promise.resolve()
}
