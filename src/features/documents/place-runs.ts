/** Bits for consecutive places, from one that is a multiple of eight. A byte's highest bit comes first. */
export interface PlaceRun {
  first_place: number
  bytes: Buffer
}

/** The runs' places in order, up to `most` of them. */
export function placesIn(
  runs: ReadonlyArray<PlaceRun>,
  most = Infinity,
): Array<number> {
  const places: Array<number> = []
  for (const { first_place, bytes } of runs) {
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index] ?? 0
      for (let bit = 0; byte > 0 && bit < 8; bit++) {
        if (!(byte & (0x80 >> bit))) continue
        if (places.push(first_place + 8 * index + bit) === most) return places
      }
    }
  }
  return places
}

/** Ordered runs as one, with zeros between them. */
export function joinRuns(runs: ReadonlyArray<PlaceRun>): PlaceRun {
  const first_place = runs[0]?.first_place ?? 0
  const offsetOf = (run: PlaceRun): number =>
    (run.first_place - first_place) / 8
  const last = runs.at(-1)
  const bytes = Buffer.alloc(last ? offsetOf(last) + last.bytes.length : 0)
  for (const run of runs) bytes.set(run.bytes, offsetOf(run))
  return { first_place, bytes }
}
