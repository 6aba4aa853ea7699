const CHUNK = 8192

export function dataUri(bytes: ArrayBuffer, mime: string): string {
  const view = new Uint8Array(bytes)
  let binary = ''
  for (let start = 0; start < view.length; start += CHUNK) {
    binary += String.fromCharCode(...view.subarray(start, start + CHUNK))
  }
  return `data:${mime};base64,${btoa(binary)}`
}
