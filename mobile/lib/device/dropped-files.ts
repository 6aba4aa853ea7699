async function entriesOf(
  folder: FileSystemDirectoryEntry,
): Promise<Array<FileSystemEntry>> {
  const reader = folder.createReader()
  const entries: Array<FileSystemEntry> = []
  // The browser hands them over a hundred at a time.
  for (;;) {
    const some = await new Promise<Array<FileSystemEntry>>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    )
    if (some.length === 0) return entries
    entries.push(...some)
  }
}

async function filesUnder(entry: FileSystemEntry): Promise<Array<File>> {
  if (entry.isFile) {
    return [
      await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      ),
    ]
  }
  const entries = await entriesOf(entry as FileSystemDirectoryEntry)
  const files = await Promise.all(
    entries.filter(({ name }) => !name.startsWith('.')).map(filesUnder),
  )
  return files.flat()
}

/** The files of a drop in a browser, those inside folders included. Call it within the event. */
export async function droppedFiles({
  items,
}: DataTransfer): Promise<Array<File>> {
  const files = [...items].map(async (item) => {
    const entry = item.webkitGetAsEntry()
    return entry?.isDirectory ? filesUnder(entry) : (item.getAsFile() ?? [])
  })
  return (await Promise.all(files)).flat()
}
