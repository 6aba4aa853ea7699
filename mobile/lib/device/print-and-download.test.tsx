import { File } from 'expo-file-system'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { download } from '@/lib/device/download'
import { printFile } from '@/lib/device/print-file'

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const bytes = Uint8Array.from({ length: 20_000 }, (_, at) => at % 251).buffer
const base64 = Buffer.from(bytes).toString('base64')

test('a phone prints a PDF as it is, and a picture on a page', async () => {
  await printFile({ name: 'a.pdf', mime: 'application/pdf', bytes })
  expect(printAsync).toHaveBeenLastCalledWith({
    uri: `data:application/pdf;base64,${base64}`,
  })
  await printFile({ name: 'a.jpg', mime: 'image/jpeg', bytes })
  expect(printAsync).toHaveBeenLastCalledWith({
    html: expect.stringContaining(`src="data:image/jpeg;base64,${base64}"`),
  })
})

test('closing the print dialog is no failure, but a failure is', async () => {
  const pdf = { name: 'a.pdf', mime: 'application/pdf', bytes }
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
  await expect(printFile(pdf)).resolves.toBeUndefined()
  printAsync.mockRejectedValueOnce(new Error('No printer'))
  await expect(printFile(pdf)).rejects.toThrow('No printer')
})

test('a ZIP goes to disk under its name, and then to the share sheet', async () => {
  File.downloadFileAsync = jest.fn(async (_, target) => target)
  const address = 'https://office.test/documents/archive?ticket=x'
  await download(address, 'Evraklar.zip')
  expect(File.downloadFileAsync).toHaveBeenCalledWith(address, expect.any(File))
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/downloads\/Evraklar\.zip$/),
    {
      dialogTitle: 'Evraklar.zip',
    },
  )
})
