interface Device {
  /** Null for the phone app, and for other programs. */
  browser: string | null
  system: string | null
  isPhone: boolean
}

// In order: Edge and Opera also call themselves Chrome, and Chrome calls itself Safari.
const browsers = {
  Edge: /Edg\w*\//,
  Opera: /OPR\//,
  'Samsung Internet': /SamsungBrowser/,
  Yandex: /YaBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
}

// The phone app's calls carry the name of the system's HTTP library.
const systems = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
}

/** Enough for someone to recognise their own devices. */
export function deviceOf(userAgent: string | null): Device {
  const first = (patterns: Record<string, RegExp>): string | null =>
    Object.entries(patterns).find(([, test]) =>
      test.test(userAgent ?? ''),
    )?.[0] ?? null
  const system = first(systems)
  return {
    browser: first(browsers),
    system,
    isPhone: system === 'Android' || system === 'iOS',
  }
}
