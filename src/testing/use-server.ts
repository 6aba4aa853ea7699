import { afterAll, afterEach } from 'vitest'
import { startTestServer } from './test-server'
import type { TestServer, TestServerOptions } from './test-server'

/** One server for a test file, at its top level. Each test makes its own office. */
export async function useServer(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = await startTestServer(options)
  afterEach(() => server.setNow())
  afterAll(() => server.close())
  return server
}
