import { getRandomBytes } from 'expo-crypto'
import { createMMKV } from 'react-native-mmkv'
import { secureStore } from './secure-store'
import type { Directory } from 'expo-file-system'
import type { MMKV } from 'react-native-mmkv'

const KEY_NAME = 'storage-key'
const KEY_LENGTH = 32

function encryptionKey(): string {
  const known = secureStore.get(KEY_NAME)
  if (known) return known
  const made = btoa(String.fromCharCode(...getRandomBytes(KEY_LENGTH))).slice(
    0,
    KEY_LENGTH,
  )
  secureStore.set(KEY_NAME, made)
  return made
}

/** An MMKV store whose key never leaves this phone's keychain. */
export function openEncryptedStore(id: string, folder: Directory): MMKV {
  folder.create({ idempotent: true, intermediates: true })
  return createMMKV({
    id,
    path: decodeURIComponent(new URL(folder.uri).pathname),
    encryptionKey: encryptionKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  })
}
