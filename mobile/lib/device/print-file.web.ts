import type { FileContents } from './share'

/** A browser does not say when printing is over, so a frame stays until the next one. */
let dropLastFrame: (() => void) | undefined

export async function printFile({ mime, bytes }: FileContents): Promise<void> {
  dropLastFrame?.()
  const src = URL.createObjectURL(new Blob([bytes], { type: mime }))
  const frame = document.createElement('iframe')
  frame.style.cssText =
    'position:fixed;width:0;height:0;border:0;visibility:hidden'
  dropLastFrame = () => {
    frame.remove()
    URL.revokeObjectURL(src)
  }
  const print = (): void => frame.contentWindow?.print()

  if (mime === 'application/pdf') {
    frame.addEventListener('load', print)
    document.body.append(Object.assign(frame, { src }))
    return
  }
  const picture = Object.assign(new Image(), { src })
  picture.style.cssText = 'max-width:100%;max-height:95vh'
  await picture.decode()
  document.body.append(frame)
  frame.contentDocument?.body.append(picture)
  await picture.decode()
  print()
}
