import { resolve, sep } from 'node:path'
import envPaths from 'env-paths'
import { envValues } from './env-values'
import { isLoopback } from './integrations/http/loopback'
import { OperatorError } from './operator-error'
import type { EnvValues } from './env-values'
import type { SmtpSettings } from './integrations/mail/smtp-transport'

export interface Settings {
  port: number
  host: string
  dataDir: string
  databaseUrl?: string
  /** An origin, with no slash at its end. */
  publicUrl?: string
  /** Otherwise registering an office takes a set-up code. */
  registrationOpen: boolean
  tls?: { certFile: string; keyFile: string }
  trustedProxies?: Array<string>
  smtp?: SmtpSettings
  s3Url?: string
  /** Unset, one is made and kept in the data folder. */
  secret?: string
  backupDir: string
  /** 0 turns the nightly backup off. */
  backupsKept: number
  officeStorageBytes: number
  logLevel: string
}

const GIGABYTE = 1024 ** 3

function readValues(env: NodeJS.ProcessEnv): EnvValues {
  const given = Object.entries(env).filter(([, value]) => value?.trim())
  const { data, error } = envValues.safeParse(Object.fromEntries(given))
  if (data) return data
  const [issue] = error.issues
  throw new OperatorError(
    `${String(issue?.path[0])} must be ${issue?.message}.`,
  )
}

function conflictIn(values: EnvValues): string | undefined {
  const encrypted = values.TLS_CERT ?? values.TRUST_PROXY
  if (!values.TLS_CERT !== !values.TLS_KEY) {
    return 'TLS_CERT and TLS_KEY must be set together.'
  }
  if (!encrypted && !isLoopback(values.HOST)) {
    return `HOST=${values.HOST} would serve plain HTTP beyond this machine, so set TLS_CERT and TLS_KEY, or name a TLS proxy in TRUST_PROXY.`
  }
  if (encrypted && !values.PUBLIC_URL?.startsWith('https://')) {
    return 'With TLS or a proxy, PUBLIC_URL must be the https:// address that people open.'
  }
  if (values.S3_URL && values.DATABASE_URL && !values.SECRET) {
    return 'With DATABASE_URL and S3_URL, SECRET must be set, to the same value on every server.'
  }
}

/** Mail servers mostly accept only the account's own address as the sender. */
function defaultSender(smtpUrl: string, publicHost = 'localhost'): string {
  const user = new URL(smtpUrl).username.replace('%40', '@')
  return user.includes('@') ? user : `portal@${publicHost}`
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const values = readValues(env)
  const conflict = conflictIn(values)
  if (conflict) throw new OperatorError(conflict)

  const dataDir = resolve(
    values.DATA_DIR ?? envPaths('accounting-office', { suffix: '' }).data,
  )
  const backupDir = resolve(values.BACKUP_DIR ?? `${dataDir}-backups`)
  if ((backupDir + sep).startsWith(dataDir + sep)) {
    throw new OperatorError('BACKUP_DIR must lie outside DATA_DIR.')
  }

  const { TLS_CERT, TLS_KEY, TRUST_PROXY, SMTP_URL, REGISTRATION } = values
  const publicUrl = values.PUBLIC_URL ? new URL(values.PUBLIC_URL) : undefined
  const local =
    !TLS_CERT && !TRUST_PROXY && (!publicUrl || isLoopback(publicUrl.hostname))

  return {
    port: values.PORT,
    host: values.HOST,
    dataDir,
    databaseUrl: values.DATABASE_URL,
    publicUrl: publicUrl?.origin,
    registrationOpen: REGISTRATION ? REGISTRATION === 'open' : local,
    tls:
      TLS_CERT && TLS_KEY
        ? { certFile: TLS_CERT, keyFile: TLS_KEY }
        : undefined,
    trustedProxies: TRUST_PROXY,
    smtp: SMTP_URL
      ? {
          url: SMTP_URL,
          from:
            values.MAIL_FROM ?? defaultSender(SMTP_URL, publicUrl?.hostname),
        }
      : undefined,
    s3Url: values.S3_URL,
    secret: values.SECRET,
    backupDir,
    backupsKept: values.BACKUP_KEEP,
    officeStorageBytes: Math.round(values.OFFICE_STORAGE_GB * GIGABYTE),
    logLevel: values.LOG_LEVEL,
  }
}
