import { z } from 'zod'

// Each message completes the sentence "NAME must be ...".

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `a whole number from ${min} to ${max}`
  return z.coerce.number(error).int(error).min(min, error).max(max, error)
}

function address(pattern: RegExp, example: string): z.ZodString {
  const error = `an address such as ${example}`
  return z.string().refine((v) => pattern.test(v) && URL.canParse(v), error)
}

const ipOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
const positive = 'a number above 0'

/** Every environment variable that the server reads. */
export const envValues = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address that starts with postgres://')
    .optional(),
  PUBLIC_URL: address(
    /^https?:\/\/[^/?#@]+\/?$/,
    'https://portal.example.com, with no path',
  ).optional(),
  REGISTRATION: z.enum(['open', 'code'], '"open" or "code"').optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine(
      (list) => list.every((item) => ipOrRange.safeParse(item).success),
      "the proxy's IP address, or several addresses or ranges with commas between",
    )
    .optional(),
  SMTP_URL: address(
    /^smtps?:\/\/./,
    'smtps://user:password@mail.example.com:465',
  ).optional(),
  MAIL_FROM: z.email('an e-mail address').optional(),
  S3_URL: address(
    /^https?:\/\/[^/:@]+:[^/]+@[^/]+\/[a-z0-9.-]{3,63}(\?region=[\w-]+)?$/,
    'https://key:secret@files.example.com/bucket',
  ).optional(),
  SECRET: z.string().min(32, 'at least 32 characters long').optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: wholeNumber(0, 3650).default(7),
  OFFICE_STORAGE_GB: z.coerce.number(positive).positive(positive).default(500),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info'], '"error", "warn" or "info"')
    .default('info'),
})

export type EnvValues = z.output<typeof envValues>
