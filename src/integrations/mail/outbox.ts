import { addDays } from 'date-fns/addDays'
import { MailRefused } from './mail'
import {
  claimMail,
  deleteExpiredMails,
  deleteMail,
  insertMails,
} from './outbox-store'
import type { Job, JobContext } from '../jobs/job'
import type { Services } from '../services'
import type { MailTransport, Mailer, OutgoingMail } from './mail'
import type { WaitingMail } from './outbox-store'

const DEFAULT_LIFE_DAYS = 3
/** After this many, other offices' mail gets a turn. */
const MAILS_PER_RUN = 50

export interface Outbox {
  mailer: Mailer
  jobs: Array<Job>
}

/** Resolves to false when the mail server is out of reach. */
async function attempt(
  transport: MailTransport,
  { inScope, services: { secrets, log } }: JobContext,
  { id, sealed_mail }: WaitingMail,
): Promise<boolean> {
  try {
    const mail = JSON.parse(secrets.unseal(sealed_mail)) as OutgoingMail
    await transport({ ...mail, id })
  } catch (error) {
    log.warn({ reason: (error as Error).message }, 'A mail was not sent.')
    if (!(error instanceof MailRefused)) return false
    if (!error.forGood) return true
  }
  await inScope((scope) => deleteMail(scope, id))
  return true
}

export function createOutbox(
  transport: MailTransport | undefined,
  services: () => Services,
): Outbox {
  const deliver: Job<null> = {
    name: 'deliver-mail',
    async run(context) {
      if (!transport) return
      for (let count = 0; count < MAILS_PER_RUN; count += 1) {
        const mail = await context.inScope(claimMail)
        if (!mail || !(await attempt(transport, context, mail))) return
      }
      await context.inScope((scope) =>
        services().jobs.add(scope, deliver, null),
      )
    },
  }

  const retry: Job = {
    name: 'retry-mail',
    cron: '* * * * *',
    async run(context) {
      const count = await context.inScope(deleteExpiredMails)
      if (count > 0) services().log.warn({ count }, 'Mail expired unsent.')
      await deliver.run(context, null)
    },
  }

  const mailer: Mailer = {
    enabled: transport !== undefined,
    async send(scope, mails) {
      if (!transport || mails.length === 0) return
      const { secrets, jobs } = services()
      const byDefault = addDays(scope.now, DEFAULT_LIFE_DAYS)
      await Promise.all([
        insertMails(
          scope,
          mails.map((mail) => secrets.seal(JSON.stringify(mail))),
          mails.map((mail) => mail.expiresAt ?? byDefault),
        ),
        jobs.add(scope, deliver, null),
      ])
    },
  }

  return { mailer, jobs: [deliver, retry] }
}
