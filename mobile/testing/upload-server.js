/**
 * Answers uploads as the server does, for code that cannot reach it under
 * Jest. `before` and `after` may throw, to fail a call or to lose its reply.
 */
export function createUploadServer() {
  const server = {
    documents: new Map(),
    calls: 0,
    before: () => undefined,
    after: () => undefined,
    async call(_route, _input, options) {
      server.calls += 1
      const parts = options.form.getParts()
      const document = Object.fromEntries(
        parts.map((part) => [
          part.fieldName,
          part.string ?? phone.disk.get(part.uri),
        ]),
      )
      await server.before(document, options)
      if (!server.documents.has(options.idempotencyKey))
        server.documents.set(options.idempotencyKey, document)
      return { late: false, ...server.after(document) }
    },
    received: () => [...server.documents.values()],
  }
  return server
}
