import { createTransport } from 'nodemailer'
import { isLoopback } from '../http/loopback'
import { MailRefused } from './mail'
import type { NodemailerError } from 'nodemailer'
import type { MailTransport } from './mail'

export interface SmtpSettings {
  url: string
  from: string
}

// Together well under the minute for which the outbox reserves a mail.
const TIMEOUTS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
}

export function createSmtpTransport({
  url,
  from,
}: SmtpSettings): MailTransport {
  const local = isLoopback(new URL(url).hostname)
  const smtp = createTransport({
    url,
    ...TIMEOUTS,
    // Codes never cross a network in the clear. A relay on this machine needs no certificate.
    requireTLS: !local,
    ignoreTLS: local,
    disableFileAccess: true,
    disableUrlAccess: true,
  })

  return async ({ id, to, subject, text, fromName = '' }) => {
    try {
      await smtp.sendMail({
        from: { name: fromName, address: from },
        to: { name: '', address: to },
        subject,
        text,
        // The same at each attempt, so that a mailbox can drop a repeat.
        messageId: `<${id}${from.slice(from.lastIndexOf('@'))}>`,
        headers: { 'Auto-Submitted': 'auto-generated' },
      })
    } catch (error) {
      const { command, permanent, message } = error as NodemailerError
      const aboutThisMail = command === 'RCPT TO' || command === 'DATA'
      throw aboutThisMail ? new MailRefused(message, permanent === true) : error
    }
  }
}
