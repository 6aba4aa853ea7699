import { spawn } from 'node:child_process'
import { createServer, request } from 'node:http'
import { connect } from 'node:net'
import { join } from 'node:path'
import { install } from './lib/install.js'
import { expoEnv, root } from './lib/run.js'

// The browser app calls the origin that served it, so one port fronts both the
// server, restarted by tsx, and Expo's bundler, which reloads the page.
const port = Number(process.env.PORT ?? 3000)
const API_PORT = port + 1
const APP_PORT = port + 2
const BUNDLER_PATH =
  /^\/(_expo|assets|symbolicate|logs)\b|^[^?]*\.(bundle|map|ico)(\?|$)/

install()

const children = [
  spawn(
    process.execPath,
    [
      'node_modules/tsx/dist/cli.mjs',
      'watch',
      '--clear-screen=false',
      'src/main.ts',
      'serve',
    ],
    {
      cwd: root,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        DATA_DIR: join(root, '.cache/dev-data'),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        ...process.env,
        PORT: String(API_PORT),
      },
    },
  ),
  spawn(
    process.execPath,
    [
      '../node_modules/expo/bin/cli',
      'start',
      '--localhost',
      '--port',
      String(APP_PORT),
    ],
    {
      cwd: join(root, 'mobile'),
      stdio: ['ignore', 'inherit', 'inherit'],
      // Not CI=1, which turns reloading off.
      env: {
        ...process.env,
        ...expoEnv,
        CI: '0',
        // Otherwise it downloads a debugger and announces itself on the network.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ),
]
const stop = () => children.forEach((child) => child.kill())
process.on('exit', stop).on('SIGTERM', () => process.exit())

const front = createServer((call, reply) => {
  const { url, method, headers } = call
  // Expo serves a development build at the root.
  if (url.startsWith('/app/')) {
    return reply.writeHead(302, { location: url.slice('/app'.length) }).end()
  }
  const isPage =
    headers.accept?.includes('text/html') && !/[?&]ticket=|\.json$/.test(url)
  const target =
    isPage || BUNDLER_PATH.test(url)
      ? { host: 'localhost', port: APP_PORT }
      : { host: '127.0.0.1', port: API_PORT }
  const forwarded = request(
    { ...target, method, headers, path: url },
    (answer) => answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
  )
  call.pipe(forwarded).on('error', () => reply.destroy())
})

// The bundler's reload channel.
front.on('upgrade', ({ url, headers }, socket) => {
  const bundler = connect(APP_PORT, 'localhost')
  const lines = Object.entries(headers).map((pair) => pair.join(': '))
  bundler.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'))
  socket.on('error', () => bundler.destroy()).pipe(bundler)
  bundler.on('error', () => socket.destroy()).pipe(socket)
})

front.listen(port, '127.0.0.1')
