import { openSettings } from 'expo-linking'
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library'
import { TabScreen } from '@/components/layout'
import { Button } from '@/components/ui'
import { RootLayout } from '@/features/shell/root-layout'
import { SignedInLayout } from '@/features/shell/signed-in-layout'
import { chooseServer, startSession } from '@/lib/session'
import { createUploadServer } from '@/testing/upload-server'
import { openUploadSheet } from '.'

const profile = {
  id: 'user',
  role: 'client',
  office_id: 'office',
  client_id: 'kaya',
  display_name: 'Zeynep Kaya',
  email: 'zeynep@example.com',
  office_name: 'Yılmaz',
  client_name: 'Kaya Gıda',
}
const request = {
  id: 'request-1',
  client_id: 'kaya',
  client_name: 'Kaya Gıda',
  category: 'receipt',
  period: '2026-12',
}
const mockApi = { uploads: undefined, profile }

jest.mock('@portal/api-client', () => ({
  ...jest.requireActual('@portal/api-client'),
  createApiClient: () => ({
    async call(route, ...rest) {
      if (route.path === '/documents')
        return mockApi.uploads.call(route, ...rest)
      return route.path === '/me'
        ? mockApi.profile
        : { items: [], next_cursor: null }
    },
  }),
}))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))

async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

async function openSheet(options) {
  renderRouter(
    {
      _layout: RootLayout,
      'client/_layout': () => <SignedInLayout side="/client" />,
      'client/index': () => (
        <TabScreen title="Home">
          <Button label="Upload" onPress={() => openUploadSheet(options)} />
        </TabScreen>
      ),
    },
    { initialUrl: '/client' },
  )
  await tap('Upload')
}

beforeEach(() => {
  phone.reset()
  mockApi.uploads = createUploadServer()
  chooseServer('portal.example.com')
  startSession({ token: 'token', profile })
})

test('the camera reopens until the client stops, and one tap sends the photos', async () => {
  const camera = phone.imagePicker.launchCameraAsync
  for (const name of ['a', 'b', 'c'])
    camera.mockResolvedValueOnce({ assets: [phone.photo(name)] })
  await openSheet({ request })
  await tap('Camera')
  await tap('Send 3 files')

  await screen.findByText('All 3 files were received.')
  expect(camera).toHaveBeenCalledTimes(4)
  expect(mockApi.uploads.received()).toMatchObject(
    Array(3).fill({
      request_id: 'request-1',
      category: 'receipt',
      period: '2026-12',
    }),
  )
})

test('a denied camera is explained, with a link to the settings and Files', async () => {
  phone.imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  })
  phone.documentPicker.getDocumentAsync.mockResolvedValue({
    assets: [phone.picked('Şubat.pdf')],
  })
  await openSheet({ request })
  await tap('Camera')

  await screen.findByText(/needs the camera to photograph your documents/)
  expect(phone.imagePicker.launchCameraAsync).not.toHaveBeenCalled()
  await tap('Open settings')
  expect(openSettings).toHaveBeenCalled()
  await tap('Choose from files')
  await tap('Send 1 file')
  await screen.findByText('Your file was received.')
  expect(mockApi.uploads.received()).toMatchObject([{ file_name: 'Şubat.pdf' }])
})

test('a denied gallery is explained too', async () => {
  phone.imagePicker.launchImageLibraryAsync.mockRejectedValue({
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  })
  await openSheet({ request })
  await tap('Gallery')
  expect(await screen.findByText(/needs your photos/)).toBeTruthy()
})

test('without a request, the category is asked for once for the whole batch', async () => {
  phone.imagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [phone.photo('a.jpg'), phone.photo('b.jpg')],
  })
  await openSheet()
  await tap('Gallery')
  await tap('Send 2 files')
  await screen.findByText('Choose what kind of documents these are.')
  expect(mockApi.uploads.calls).toBe(0)

  await tap('Bank slip', 'radio')
  await tap('Send 2 files')
  await screen.findByText('All 2 files were received.')
  expect(mockApi.uploads.received().map(({ category }) => category)).toEqual([
    'bank_slip',
    'bank_slip',
  ])
})
