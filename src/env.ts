import envPaths from 'env-paths'
import { z } from 'zod'

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(envPaths('accounting-office', { suffix: '' }).data),
  DATABASE_URL: z.string().optional(),
  PUBLIC_URL: z.url().optional(),
})

export interface Settings {
  port: number
  host: string
  dataDir: string
  databaseUrl?: string
  publicUrl?: string
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const values = environment.parse(env)
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
  }
}
