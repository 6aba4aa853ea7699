// An image is JSON here. As on a phone, saving one keeps its pixels and drops its location.
const { randomUUID } = require('node:crypto')

const imageOf = ({ of, width, height }) => ({
  of,
  width,
  height,
  release() {},
  async saveAsync() {
    const uri = `${phone.home}cache/${randomUUID()}.jpg`
    phone.disk.set(uri, JSON.stringify({ of, width, height }))
    return { uri, width, height }
  },
})

const contextOf = (load) => ({
  release() {},
  renderAsync: async () => imageOf(load()),
  resize: ({ width }) =>
    contextOf(() => {
      const image = load()
      return {
        ...image,
        width,
        height: Math.round((image.height * width) / image.width),
      }
    }),
})

export const SaveFormat = { JPEG: 'jpeg' }
export const ImageManipulator = {
  manipulate: (source) =>
    contextOf(() =>
      typeof source === 'string' ? JSON.parse(phone.disk.get(source)) : source,
    ),
}
