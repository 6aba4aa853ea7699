// MMKV on the test phone's disk, so that a store moves with the app's folder.
export function createMMKV(settings) {
  phone.stores.push(settings)
  const prefix = `file://${settings.path}${settings.id}/`
  const getAllKeys = () =>
    [...phone.disk.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length))
  const remove = (key) => phone.disk.delete(prefix + key)
  return {
    getAllKeys,
    remove,
    getString: (key) => phone.disk.get(prefix + key),
    set: (key, value) => void phone.disk.set(prefix + key, value),
    clearAll: () => getAllKeys().forEach(remove),
  }
}
