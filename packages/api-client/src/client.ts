import axios, { isAxiosError } from 'axios'
import { errorBody } from '@portal/contract/refusal'
import { ApiError } from './api-error'
import type { AxiosError, AxiosRequestConfig } from 'axios'
import type { Language } from '@portal/contract/phrase'
import type { Route, RouteInput, RouteReply } from '@portal/contract/route'

const CALL_TIMEOUT_MS = 15_000
const paramsSerializer = { indexes: null }

export interface ClientSettings {
  origin: string
  /** Fixed for the client's life, so that no call goes out under another account. */
  token?: string
  language?: () => Language
  onUnauthorized?: () => void
}

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  idempotencyKey?: string
  /** Sent in place of a JSON body. */
  form?: FormData
}

export interface ApiClient {
  call: <T extends Route>(
    route: T,
    input: RouteInput<T>,
    options?: CallOptions,
  ) => Promise<T extends { file: unknown } ? ArrayBuffer : RouteReply<T>>
}

interface Parts {
  params?: Record<string, string | number>
  query?: Record<string, unknown>
  body?: unknown
}

export function pathOf(route: Route, params: Parts['params'] = {}): string {
  return route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  )
}

/** The path of a call, with its query string. */
export function addressOf<T extends Route>(
  route: T,
  input: RouteInput<T>,
): string {
  const { params, query } = input as Parts
  return axios.getUri({
    url: pathOf(route, params),
    params: query,
    paramsSerializer,
  })
}

function toApiError({ response, code }: AxiosError): ApiError {
  if (!response) {
    const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT'
    return new ApiError(0, {
      code: timedOut ? 'timeout' : 'network',
      message: '',
    })
  }
  const { data, status } = response
  const isJson = String(response.headers['content-type']).includes('json')
  const wantedBytes = response.config.responseType === 'arraybuffer'
  const body = errorBody.safeParse(
    wantedBytes && isJson
      ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
      : data,
  )
  // A proxy answers with its own page while the server is down.
  return new ApiError(status, body.data ?? { code: 'network', message: '' })
}

export function createApiClient(settings: ClientSettings): ApiClient {
  const http = axios.create({
    baseURL: settings.origin,
    timeout: CALL_TIMEOUT_MS,
    paramsSerializer,
    headers: settings.token
      ? { Authorization: `Bearer ${settings.token}` }
      : {},
  })

  return {
    async call(route, input, { idempotencyKey, form, ...config } = {}) {
      const { params, query, body } = input as Parts
      try {
        const response = await http.request({
          method: route.method,
          url: pathOf(route, params),
          params: query,
          data: form ?? (route.method === 'GET' ? undefined : (body ?? {})),
          responseType: route.file && 'arraybuffer',
          headers: {
            'Accept-Language': settings.language?.(),
            'Idempotency-Key': idempotencyKey,
          },
          ...config,
        })
        return response.data
      } catch (error) {
        if (!isAxiosError(error)) throw error
        if (error.response?.status === 401) settings.onUnauthorized?.()
        throw toApiError(error)
      }
    },
  }
}
