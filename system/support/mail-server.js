import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

/** A real SMTP server. `stalling` takes a mail in and never answers. */
export async function startMailServer(atEnd = onTestFinished) {
  const mail = { url: '', state: 'up', received: [], turnedAway: 0 }
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onConnect(_session, done) {
      if (mail.state !== 'down') return done()
      mail.turnedAway += 1
      done(Object.assign(new Error('closed'), { responseCode: 421 }))
    },
    async onData(stream, _session, done) {
      const message = await text(stream)
      if (mail.state === 'stalling') {
        mail.turnedAway += 1
      } else {
        mail.received.push(message)
        done()
      }
    },
  }).on('error', () => {})
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  atEnd(() => smtp.close())
  mail.url = `smtp://127.0.0.1:${smtp.server.address().port}`
  return mail
}
