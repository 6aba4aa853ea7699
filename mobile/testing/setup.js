// Stand-ins for native modules. They keep their state in `phone`, which outlives a restart of the app.
globalThis.phone = require('./phone').createPhone()
globalThis.FormData = require('react-native/Libraries/Network/FormData').default

jest.mock('expo-file-system', () => require('./file-system'))
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (count) => require('node:crypto').randomBytes(count),
}))
jest.mock('expo-secure-store', () => ({
  getItem: (key) => globalThis.phone.keychain.get(key) ?? null,
  setItem: (key, value) => globalThis.phone.keychain.set(key, value),
}))
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
}))
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}))
jest.mock('expo-image-picker', () => globalThis.phone.imagePicker)
jest.mock('expo-document-picker', () => globalThis.phone.documentPicker)
jest.mock('expo-image-manipulator', () => require('./image-manipulator'))
jest.mock('react-native-mmkv', () => require('./mmkv'))
