import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { envValues } from '#/env-values'
import { PACKAGE_ROOT } from '#/paths'
import type { ChildProcess } from 'node:child_process'

export const COMMAND = [
  process.execPath,
  join(PACKAGE_ROOT, 'bin/accounting-office.js'),
]

export interface Run {
  child: ChildProcess
  /** Both streams, so far. */
  output: () => string
  /** The exit code, or null after a kill. */
  exited: Promise<number | null>
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
  /** Resolves at the first match in the output. Rejects if the process ends first. */
  printed: (pattern: RegExp) => Promise<RegExpExecArray>
}

export interface ServerProcess extends Run {
  origin: string
}

/** Starts a program with these settings, and none of the shell's own. */
export function launch(
  [program = '', ...args]: Array<string>,
  settings: NodeJS.ProcessEnv = {},
  cwd?: string,
): Run {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !(name in envValues.shape) && name !== 'NODE_ENV',
  )
  const child = spawn(program, args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text
      child.emit('output')
    })
  }
  const exited = once(child, 'exit').then(([code]) => code as number | null)
  return {
    child,
    exited,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal)
      return exited
    },
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const match = pattern.exec(output)
          if (!match) return
          child.off('output', look)
          resolve(match)
        }
        child.on('output', look).once('close', () => reject(new Error(output)))
        look()
      }),
  }
}

/** Runs a program to its end. */
export async function finish(
  ...args: Parameters<typeof launch>
): Promise<{ code: number | null; output: string }> {
  const run = launch(...args)
  await once(run.child, 'close')
  return { code: await run.exited, output: run.output() }
}

/** The built server as its own process, on a free port unless told otherwise. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv,
  command = [...COMMAND, 'serve'],
): Promise<ServerProcess> {
  const run = launch(command, { PORT: '0', ...settings })
  const [, origin = ''] = await run.printed(/running at (\S+)\n/)
  return { ...run, origin }
}
