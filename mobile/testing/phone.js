const cancelled = { canceled: true, assets: null }

/** A phone's disk, keychain and pickers. Files are text, by their `file://` address. */
export function createPhone() {
  let installs = 0
  const phone = {
    keychain: new Map(),
    disk: new Map(),
    stores: [],
    imagePicker: {
      requestCameraPermissionsAsync: jest.fn(),
      launchCameraAsync: jest.fn(),
      launchImageLibraryAsync: jest.fn(),
      getPendingResultAsync: jest.fn(),
    },
    documentPicker: { getDocumentAsync: jest.fn() },

    reset() {
      phone.home = 'file:///app-0/'
      phone.diskIsFull = false
      phone.disk.clear()
      const { imagePicker, documentPicker } = phone
      imagePicker.requestCameraPermissionsAsync
        .mockReset()
        .mockResolvedValue({ granted: true })
      imagePicker.launchCameraAsync.mockReset().mockResolvedValue(cancelled)
      imagePicker.launchImageLibraryAsync
        .mockReset()
        .mockResolvedValue(cancelled)
      imagePicker.getPendingResultAsync.mockReset().mockResolvedValue(null)
      documentPicker.getDocumentAsync.mockReset().mockResolvedValue(cancelled)
    },

    /** As iOS does on an update. The cache folder does not survive. */
    moveAppFolder() {
      const home = `file:///app-${(installs += 1)}/`
      const kept = [...phone.disk].filter(([uri]) =>
        uri.startsWith(`${phone.home}documents/`),
      )
      phone.disk.clear()
      for (const [uri, text] of kept)
        phone.disk.set(uri.replace(phone.home, home), text)
      phone.home = home
    },

    /** Leaves a file in the cache folder, as a picker does. */
    picked(name, text = name, mime = 'application/pdf') {
      const uri = `${phone.home}cache/picked/${name}`
      phone.disk.set(uri, text)
      return {
        uri,
        name,
        fileName: name,
        mime,
        mimeType: mime,
        size: text.length,
      }
    },

    /** A 12-megapixel photo, in the form that the image stand-in reads. */
    photo(name) {
      return phone.picked(
        name,
        JSON.stringify({
          of: name,
          width: 3000,
          height: 4000,
          location: 'Kadıköy',
        }),
        'image/jpeg',
      )
    },

    queuedCopies() {
      return [...phone.disk.keys()].filter((uri) =>
        uri.startsWith(`${phone.home}documents/uploads/`),
      )
    },
  }
  phone.reset()
  return phone
}
