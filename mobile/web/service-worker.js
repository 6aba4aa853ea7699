// Keeps the app's own files, so that it starts and opens any screen offline.
// It leaves calls to the API alone.

/* global BUILD -- write-worker.mjs puts `{ version, files }` above this. */
const CACHE = `app-${BUILD.version}`
const PAGE = new URL('index.html', self.registration.scope).href
const SLOW_NETWORK_MS = 3000

async function keepFiles() {
  const cache = await caches.open(CACHE)
  // One at a time, to leave a weak signal to the user's uploads.
  for (const file of BUILD.files) {
    const url = new URL(file, self.registration.scope).href
    // Every other name holds a hash, so an earlier copy is still right.
    const kept = url !== PAGE && (await caches.match(url))
    await (kept ? cache.put(url, kept) : cache.add(url))
  }
}

async function dropOldFiles() {
  const old = (await caches.keys()).filter((name) => name !== CACHE)
  await Promise.all(old.map((name) => caches.delete(name)))
  await self.clients.claim()
}

const keptCopy = (url) =>
  caches.match(url, { cacheName: CACHE, ignoreVary: true })

/** The server's page if it comes quickly, so that an update shows at the next start. */
async function openPage(request) {
  const fresh = await fetch(request.url, {
    signal: AbortSignal.timeout(SLOW_NETWORK_MS),
  }).catch(() => undefined)
  return fresh?.ok && !fresh.redirected
    ? fresh
    : ((await keptCopy(PAGE)) ?? fetch(request))
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()))
self.addEventListener('activate', (event) => event.waitUntil(dropOldFiles()))
self.addEventListener('fetch', (event) => {
  const { request } = event
  if (
    request.method !== 'GET' ||
    !request.url.startsWith(self.registration.scope)
  )
    return
  event.respondWith(
    request.mode === 'navigate'
      ? openPage(request)
      : keptCopy(request.url).then((kept) => kept ?? fetch(request)),
  )
})
