import { createDemo } from '#/demo/demo'
import { callerFor } from '#/testing/http-caller'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './use-browser'

/** The demo's office in a browser, with its three users signed in. At a test file's top level. */
export async function useDemoOffice() {
  const demo = createDemo()
  const server = await useServer(demo)
  const browser = await useBrowser(server)
  await demo.seed(server.http)
  await server.jobs.runQueued()
  const [owner, staff, client] = await Promise.all(
    demo.demoLogins.map(async (login) => {
      const { body } = await server.nobody.post('/auth/login', login)
      return { ...body, ...callerFor(server.http, body.token) }
    }),
  )
  return { server, browser, owner, staff, client }
}
