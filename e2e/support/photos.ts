import sharp from 'sharp'

export interface ChosenFile {
  name: string
  mimeType: string
  buffer: Buffer
}

export function asUpload([name, bytes]: [string, Uint8Array]): ChosenFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) }
}

/** A made-up till receipt, a little different for each number. */
function receiptDrawing(number: number, width: number, height: number): Buffer {
  const lines = Array.from(
    { length: 24 },
    (_, line) =>
      `<rect x="95" y="${70 + line * 11}" width="${50 + ((line * 37 + number * 13) % 60)}" height="3"/>`,
  )
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 300 400">
      <rect width="300" height="400" fill="hsl(30, 25%, ${35 + (number % 20)}%)"/>
      <rect x="80" y="25" width="140" height="350" fill="white"/>
      <rect x="115" y="40" width="${70 + number / 10}" height="10"/>${lines.join('')}
    </svg>`,
  )
}

export async function smallPhoto(number: number): Promise<ChosenFile> {
  const buffer = await sharp(receiptDrawing(number, 300, 400))
    .jpeg()
    .toBuffer()
  return { name: `IMG_${number}.jpg`, mimeType: 'image/jpeg', buffer }
}

/** As a phone saves one: 12 megapixels with sensor noise, lying on its side, with a location. */
export async function cameraPhoto(): Promise<ChosenFile> {
  const size = { width: 3000, height: 4000 }
  const upright = await sharp({
    create: {
      ...size,
      channels: 3,
      background: 'white',
      noise: { type: 'gaussian', mean: 235, sigma: 8 },
    },
  })
    .composite([
      { input: receiptDrawing(1, size.width, size.height), blend: 'multiply' },
    ])
    .jpeg({ quality: 95 })
    .toBuffer()
  const buffer = await sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' },
    })
    .jpeg({ quality: 95 })
    .toBuffer()
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer }
}
