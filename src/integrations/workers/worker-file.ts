import { extname } from 'node:path'

/** Where `<name>.worker.ts` lies beside a module, built or not, and what Node needs to load it. */
export function workerFile(
  name: string,
  beside: string,
): { filename: string; execArgv: Array<string> } {
  const extension = extname(new URL(beside).pathname)
  return {
    filename: new URL(`${name}.worker${extension}`, beside).href,
    execArgv: extension === '.ts' ? ['--import', typeScriptLoader()] : [],
  }
}

/** Imported plainly, tsx does not register itself in a thread. */
function typeScriptLoader(): string {
  const script = `(await import("${import.meta.resolve('tsx/esm/api')}")).register()`
  return `data:text/javascript,${encodeURIComponent(script)}`
}
