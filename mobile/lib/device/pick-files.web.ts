import { fromBlob } from './local-file'
import type { LocalFile } from './local-file'
import type { PickOptions } from './pick-files'

export function pickFiles({
  types = [],
  multiple = false,
  capture = false,
  folder = false,
}: PickOptions = {}): Promise<Array<LocalFile>> {
  const input = document.createElement('input')
  Object.assign(input, {
    type: 'file',
    accept: types.join(),
    multiple,
    webkitdirectory: folder,
    hidden: true,
  })
  if (capture) input.setAttribute('capture', 'environment')
  // Safari forgets an input that is not in the page.
  document.body.append(input)
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve([...(input.files ?? [])].map((file) => fromBlob(file, file.name)))
      input.remove()
    }
    input.addEventListener('change', finish)
    input.addEventListener('cancel', finish)
    input.click()
  })
}
