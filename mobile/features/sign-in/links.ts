interface CodeAndServer {
  code: string
  /** The origin that a link names. */
  server?: string
}

/** Takes a typed code, a pasted link, or a whole message with a link in it. */
export function readCodeOrLink(text: string): CodeAndServer {
  const [, server, code] =
    /(https?:\/\/[^\s/]+)\/app\/(?:invite|reset)\?code=([\w-]+)/.exec(text) ??
    []
  return code ? { code, server } : { code: text.trim() }
}

/** Opens the phone app, which cannot tell the server from an address bar. */
export function phoneAppLink(code: string, server: string): string {
  return `accounting-office://invite?${new URLSearchParams({ code, server })}`
}
