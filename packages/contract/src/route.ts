import type { Role } from './enums'
import type { z } from 'zod'

export const OWNER: ReadonlyArray<Role> = ['owner']
export const OFFICE: ReadonlyArray<Role> = ['owner', 'staff']
export const CLIENT: ReadonlyArray<Role> = ['client']
export const SIGNED_IN: ReadonlyArray<Role> = ['owner', 'staff', 'client']

/** One call of the API. Server, OpenAPI document and app all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** With `{name}` for each member of `params`. */
  path: `/${string}`
  summary: string
  access: ReadonlyArray<Role> | 'public'
  params?: z.ZodObject
  query?: z.ZodType
  body?: z.ZodType
  /** The text fields of a multipart body, whose file part is named `file`. */
  form?: z.ZodObject
  reply?: z.ZodType
  /** The media types of a reply that is a file. */
  file?: ReadonlyArray<string>
  /** 200 by default, or 204 where there is nothing to reply. */
  status?: 200 | 201 | 202
}

export function route<const T extends Route>(definition: T): T {
  return definition
}

type Sent<TRoute, TPart extends keyof Route> =
  TRoute extends Record<TPart, infer TSchema>
    ? object extends z.input<TSchema>
      ? Partial<Record<TPart, z.input<TSchema>>>
      : Record<TPart, z.input<TSchema>>
    : unknown

type Parsed<TRoute, TPart extends keyof Route> =
  TRoute extends Record<TPart, infer TSchema> ? z.output<TSchema> : undefined

/** What a caller passes. */
export type RouteInput<T extends Route> = Sent<T, 'params'> &
  Sent<T, 'query'> &
  Sent<T, 'body'>

/** What a handler receives. */
export interface RouteValues<T extends Route> {
  params: Parsed<T, 'params'>
  query: Parsed<T, 'query'>
  body: Parsed<T, 'body'>
}

export type RouteReply<T extends Route> = T extends { reply: infer TSchema }
  ? z.output<TSchema>
  : void
