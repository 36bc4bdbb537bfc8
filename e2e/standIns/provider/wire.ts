import type { IncomingHttpHeaders } from 'node:http'
import type { Asked, Ending, RecordedRequest } from './types'

/** One provider's format, from the server's side. */
export interface Wire<Body = never> {
  /** Throws when the body lacks what the provider requires. */
  read(body: Body, headers: IncomingHttpHeaders, url: URL): Asked
  /** Why the real service would answer 400, if it would. */
  objection(request: RecordedRequest): string | undefined
  opening(model: string): string
  piece(model: string, text: string): string
  closing(model: string, ending: Ending): string
  errorEvent(body: object): string
  whole(model: string, text: string, ending: Ending): object
}

export const dataEvent = (payload: object) => `data: ${JSON.stringify(payload)}\n\n`

export const bearerOf = (headers: IncomingHttpHeaders) => headers.authorization?.replace(/^Bearer /, '')

export function unsupported(body: object, names: string[]) {
  const name = names.find((name) => name in body)
  return name && `Unsupported parameter: '${name}' is not supported with this model.`
}

/** Structured output needs closed objects whose properties are all required. */
export function schemaObjection(schema: Asked['schema']): string | undefined {
  if (!schema) return undefined
  const properties = Object.entries(schema.properties ?? {})
  if (schema.type === 'object' && schema.additionalProperties !== false)
    return "Invalid schema: 'additionalProperties' must be false."
  const optional = properties.find(([name]) => !schema.required?.includes(name))
  if (optional) return `Invalid schema: 'required' is missing '${optional[0]}'.`
  return [schema.items, ...properties.map(([, inner]) => inner)].map(schemaObjection).find(Boolean)
}
