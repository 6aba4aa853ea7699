/** The browser's own download manager streams it to disk. */
export function download(href: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: name }).click()
  return Promise.resolve()
}
