import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library'
import { RootLayout } from '@/features/shell/root-layout'
import { chooseServer, endSession, startSession } from '@/lib/session'
import { serverOrigin } from '@/lib/session/server-origin'
import { session } from '@/lib/session/session-store'
import { InviteScreen } from './invite-screen'
import { phoneAppLink } from './links'
import { SignInScreen } from './sign-in-screen'

const OLD = 'https://old.example.com'
const NEW = 'https://new.example.com'
const profile = { id: 'user', role: 'client', display_name: 'Zeynep Kaya' }
const mockCalls = []

jest.mock('@portal/api-client', () => ({
  ...jest.requireActual('@portal/api-client'),
  createApiClient: ({ origin, token }) => ({
    async call({ path }) {
      mockCalls.push({ origin, token, path })
      return {
        '/auth/options': { mail: false, registration: 'open' },
        '/auth/invite/preview': {
          office_name: 'Yeni Ofis',
          role: 'client',
          name: 'Kaya Gıda',
          email: null,
        },
      }[path]
    },
  }),
}))

function open(initialUrl) {
  renderRouter(
    {
      _layout: RootLayout,
      index: () => null,
      'sign-in': SignInScreen,
      invite: InviteScreen,
    },
    { initialUrl },
  )
}

const press = async (name) => {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

function openInviteFrom(server) {
  chooseServer(OLD)
  startSession({ token: 'old-token', profile })
  open(phoneAppLink('7K2M', server).replace('accounting-office:/', ''))
}

beforeEach(() => {
  endSession()
  serverOrigin.set(null)
  mockCalls.length = 0
})

test('a new phone asks for its server first, and offers no code where there is no mail', async () => {
  open('/sign-in')
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    ' new.example.com/app/ ',
  )
  await press('Continue')
  await screen.findByLabelText('Password')
  expect(serverOrigin.get()).toBe(NEW)
  expect(screen.queryByText('Sign in with an e-mailed code')).toBeNull()
})

test("another server's invite sends nothing until the user agrees, and then nothing of the old", async () => {
  openInviteFrom(NEW)
  await screen.findByText(/This invite comes from new\.example\.com/)
  expect(mockCalls).toEqual([])

  await press('Connect')
  await screen.findByText('Yeni Ofis')
  expect(session.get()).toBeNull()
  expect(mockCalls).toEqual([
    { origin: NEW, token: undefined, path: '/auth/options' },
    { origin: OLD, token: 'old-token', path: '/auth/logout' },
    { origin: NEW, token: undefined, path: '/auth/invite/preview' },
  ])
})

test('declining leaves the server and the sign-in as they were', async () => {
  openInviteFrom(NEW)
  await press('Cancel')
  expect(session.get()).toMatchObject({ origin: OLD, token: 'old-token' })
  expect(mockCalls).toEqual([])
})

test("the same server's invite asks no question", async () => {
  openInviteFrom(OLD)
  await screen.findByText('Yeni Ofis')
  expect(session.get().token).toBe('old-token')
})
