import pLimit from 'p-limit'
import { Tinypool } from 'tinypool'
import { Refusal } from '@portal/contract/refusal'
import { workerFile } from './worker-file'

interface WorkerSettings {
  /** `x` for the file `x.worker.ts`. Unique, because the build puts all workers in one folder. */
  name: string
  /** The `import.meta.url` of a module in the worker's folder. */
  beside: string
  /** How many calls run at once. The rest wait their turn. */
  processes?: number
  /** Counted from a call's turn. Past it, the process is killed. */
  timeoutMs?: number
  idleMs?: number
  /** Of the JavaScript heap. Past it, the process ends and its one call fails. */
  heapMegabytes?: number
}

/** A call that ran out of time, ran out of memory or threw anything but a `Refusal`. */
export class WorkerFailure extends Error {
  constructor(
    readonly timedOut: boolean,
    options: ErrorOptions,
  ) {
    super(timedOut ? 'A worker ran out of time' : 'A worker failed', options)
  }
}

type Input<T> = T extends (input: infer TInput) => unknown ? TInput : never
type Output<T> = T extends (input: never) => infer TOutput
  ? Awaited<TOutput>
  : never

/** Input and output are cloned: plain data only, and a `Buffer` arrives as a `Uint8Array`. */
type RunInWorker<TModule> = <TName extends keyof TModule & string>(
  name: TName,
  input: Input<TModule[TName]>,
  /** Called when the wait is over. It throws if the result is no longer wanted. */
  atTurn?: () => void,
) => Promise<Output<TModule[TName]>>

const HEAP_MEGABYTES = 1024

/** A worker with threads of its own would outlive the server. */
const END_WITH_SERVER =
  'data:text/javascript,process.on("disconnect", () => process.exit())'

/** On a busy machine, calls are answered first. Gentle, so that a worker still meets its time limit. */
const GIVE_WAY = `data:text/javascript,import os from "node:os";
  try { os.setPriority(Math.min(os.getPriority() + 5, 19)) } catch {}`

function startPool(settings: WorkerSettings, processes: number): Tinypool {
  const { filename, execArgv } = workerFile(settings.name, settings.beside)
  const pool = new Tinypool({
    filename,
    // A process, unlike a thread, gives its memory back and can crash alone.
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [
      `--max-old-space-size=${settings.heapMegabytes ?? HEAP_MEGABYTES}`,
      // V8 would compile WebAssembly and collect garbage on four more cores.
      '--v8-pool-size=1',
      ...['--import', END_WITH_SERVER],
      ...['--import', GIVE_WAY],
      ...execArgv,
    ],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: settings.idleMs ?? 15_000,
  })
  // A process that dies between calls harms none of them: the next call starts another.
  return pool.on('error', () => undefined)
}

/** An error crosses the process boundary as a plain copy of its members. */
function asRefusal(thrown: unknown): Refusal | undefined {
  const { status, code, phrase, fields, details, retryAfterSeconds } = Object(
    thrown,
  ) as Partial<Refusal>
  if (!status || !code || !phrase) return undefined
  return Object.assign(new Refusal(status, code, phrase), {
    fields,
    details,
    retryAfterSeconds,
  })
}

/**
 * Runs the exported one-argument functions of a `*.worker.ts` file in child
 * processes, which start on demand and end when idle.
 *
 *     import type * as sheets from './sheets.worker'
 *     const run = defineWorker<typeof sheets>({ name: 'sheets', beside: import.meta.url })
 *     const rows = await run('readRows', { path })
 */
export function defineWorker<TModule>(
  settings: WorkerSettings,
): RunInWorker<TModule> {
  const { processes = 1, timeoutMs = 60_000 } = settings
  const inTurn = pLimit(processes)
  let pool: Tinypool | undefined

  return (name, input, atTurn) =>
    inTurn(async () => {
      atTurn?.()
      pool ??= startPool(settings, processes)
      const deadline = new AbortController()
      const timer = setTimeout(() => deadline.abort(), timeoutMs)
      try {
        return await pool.run(input, { name, signal: deadline.signal })
      } catch (cause) {
        throw (
          asRefusal(cause) ??
          new WorkerFailure(deadline.signal.aborted, { cause })
        )
      } finally {
        clearTimeout(timer)
      }
    })
}
