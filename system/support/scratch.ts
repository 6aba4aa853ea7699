import { spawnSync } from 'node:child_process'
import { mkdtempSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFailed, onTestFinished } from 'vitest'
import { COMMAND, finish, startServerProcess } from '#/testing/server-process'
import type { Run, ServerProcess } from '#/testing/server-process'

// Everything made here ends with the test that made it.

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'office-system-'))
  onTestFinished(() =>
    rm(folder, { recursive: true, force: true, maxRetries: 5 }),
  )
  return folder
}

export function newDataDir(): string {
  return join(scratchFolder(), 'data')
}

export function owned<T extends Run>(run: T): T {
  onTestFailed(() => console.error(run.output().slice(-5000)))
  onTestFinished(async () => void (await run.stop('SIGKILL')))
  return run
}

export async function serve(
  ...args: Parameters<typeof startServerProcess>
): Promise<ServerProcess> {
  return owned(await startServerProcess(...args))
}

export function command(
  settings: NodeJS.ProcessEnv,
  ...args: Array<string>
): ReturnType<typeof finish> {
  return finish([...COMMAND, ...args], settings)
}

/** Whether a tool that some tests need works on this machine. */
export function canRun(program: string, ...args: Array<string>): boolean {
  return spawnSync(program, args, { stdio: 'ignore' }).status === 0
}
