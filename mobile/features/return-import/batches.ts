interface Sized {
  name: string
  size: number
}

const BATCH = { files: 50, bytes: 16 * 1024 * 1024 }

export const isZip = (file: Sized): boolean => /\.zip$/i.test(file.name)

/** A folder goes in small calls, so that progress shows and a failure costs little. A ZIP goes alone. */
export function inBatches<T extends Sized>(
  files: ReadonlyArray<T>,
): Array<Array<T>> {
  const batches: Array<Array<T>> = []
  for (const file of files) {
    const joined = [...(batches.at(-1) ?? []), file]
    const bytes = joined.reduce((sum, each) => sum + each.size, 0)
    const fits =
      joined.length > 1 &&
      joined.length <= BATCH.files &&
      bytes <= BATCH.bytes &&
      !joined.some(isZip)
    if (fits) batches.at(-1)?.push(file)
    else batches.push([file])
  }
  return batches
}
