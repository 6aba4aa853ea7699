// The part of expo-file-system that the app uses, on the test phone's disk.
const addressOf = (parts) => parts.map((part) => part.uri ?? part).join('')

export class File {
  constructor(...parts) {
    this.uri = addressOf(parts)
    this.name = this.uri.split('/').at(-1)
  }
  get exists() {
    return phone.disk.has(this.uri)
  }
  get size() {
    return phone.disk.get(this.uri)?.length ?? 0
  }
  async copy(destination) {
    if (!this.exists) throw new Error('No such file')
    if (phone.diskIsFull) throw new Error('No space left on device')
    phone.disk.set(destination.uri, phone.disk.get(this.uri))
  }
  delete() {
    if (!phone.disk.delete(this.uri)) throw new Error('No such file')
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = `${addressOf(parts)}/`
  }
  create() {}
  list() {
    return [...phone.disk.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri))
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.home, 'documents')
  },
  get cache() {
    return new Directory(phone.home, 'cache')
  },
}
