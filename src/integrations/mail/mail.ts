import type { Scope } from '#/db/scope'

/** Plain text only, so that what users wrote stays text. */
export interface Mail {
  to: string
  subject: string
  text: string
  /** Shown as the sender, such as the office's name. */
  fromName?: string
  /** Past this it is dropped unsent. Three days by default. */
  expiresAt?: Date
}

export interface Mailer {
  /** False without a mail server; `send` then does nothing. */
  enabled: boolean
  /** Queued in the caller's transaction, so a rollback takes the mail back. */
  send: (scope: Scope, mails: Array<Mail>) => Promise<void>
  /** The same, for a mail that must go even if the office is erased first. */
  sendLast: (scope: Scope, mail: Mail) => Promise<void>
}

export type OutgoingMail = Omit<Mail, 'expiresAt'> & { id: string }

/** Any error but `MailRefused` means that no mail can go just now. */
export type MailTransport = (mail: OutgoingMail) => Promise<void>

/** The mail server works, and will not take this one mail. */
export class MailRefused extends Error {
  constructor(
    message: string,
    readonly forGood: boolean,
  ) {
    super(message)
  }
}
