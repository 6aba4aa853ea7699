import { randomUUID } from 'node:crypto'
import { addDays } from 'date-fns/addDays'
import { MailRefused } from './mail'
import {
  claimMail,
  deleteExpiredMails,
  deleteMail,
  insertMails,
} from './outbox-store'
import type { Job } from '../jobs/job'
import type { Services } from '../services'
import type { MailTransport, Mailer, OutgoingMail } from './mail'
import type { WaitingMail } from './outbox-store'

const DEFAULT_LIFE_DAYS = 3
/** After this many, other offices' mail gets a turn. */
const MAILS_PER_RUN = 50

interface Outbox {
  mailer: Mailer
  jobs: Array<Job>
}

async function attempt(
  transport: MailTransport,
  { secrets, log }: Services,
  { id, sealed_mail }: WaitingMail,
): Promise<'settled' | 'put off' | 'unreachable'> {
  try {
    const mail = JSON.parse(secrets.unseal(sealed_mail)) as OutgoingMail
    await transport({ ...mail, id })
    return 'settled'
  } catch (error) {
    log.warn({ reason: (error as Error).message }, 'A mail was not sent.')
    if (!(error instanceof MailRefused)) return 'unreachable'
    return error.forGood ? 'settled' : 'put off'
  }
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
        if (!mail) return
        const outcome = await attempt(transport, services(), mail)
        if (outcome === 'unreachable') return
        if (outcome === 'settled')
          await context.inScope((scope) => deleteMail(scope, mail.id))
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

  // The outbox's rows go with their office, so this mail waits in its job.
  const deliverLast: Job<WaitingMail & { until: number }> = {
    name: 'deliver-last-mail',
    async run({ inScope }, mail) {
      if (!transport || services().clock().getTime() > mail.until) return
      if ((await attempt(transport, services(), mail)) === 'settled') return
      await inScope((scope) =>
        services().jobs.add(scope, deliverLast, mail, { delaySeconds: 600 }),
      )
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
    async sendLast(scope, mail) {
      if (!transport) return
      const { secrets, jobs } = services()
      await jobs.add(scope, deliverLast, {
        id: randomUUID(),
        sealed_mail: secrets.seal(JSON.stringify(mail)),
        until: addDays(scope.now, DEFAULT_LIFE_DAYS).getTime(),
      })
    },
  }

  return { mailer, jobs: [deliver, deliverLast, retry] }
}
