import type { ProviderId } from '../../../src/lib/ai/types'
import type { Asked } from './types'

export const FAILURE_NAMES = [
  'badKey',
  'unknownModel',
  'noCredit',
  'rateLimit',
  'overloaded',
  'tooLong',
  'blocked',
  'badRequest',
] as const
export type FailureName = (typeof FAILURE_NAMES)[number]

export type Failure = [status: number, body: object]
type Catalogue = (asked: Asked, retryAfterMs?: number) => Record<FailureName, Failure>

export const openaiError = (code: string | null, message: string, type = 'invalid_request_error') => ({
  error: { message, type, param: null, code },
})
export const azureError = (code: string, message: string) => ({ error: { code, message } })
export const anthropicError = (type: string, message: string) => ({ type: 'error', error: { type, message } })
export const geminiFailure = (code: number, status: string, message: string, details?: object[]): Failure => [
  code,
  { error: { code, message, status, details } },
]

/** A 400 that only the provider's own words explain. */
export function invalidRequest(provider: ProviderId, message: string): Failure {
  if (provider === 'vendorB') return [400, anthropicError('invalid_request_error', message)]
  if (provider === 'vendorC') return geminiFailure(400, 'INVALID_ARGUMENT', message)
  return [400, openaiError(null, message)]
}

const echoed = (key: string) =>
  `${key.slice(0, 8)}${'*'.repeat(Math.max(3, key.length - 12))}${key.slice(-4)}`
// No provider is known to say this. It is the worst that one could say.
const quotingKey = (key: string) => `The request made with '${key}' (${echoed(key)}) is malformed.`
const CONTEXT_EXCEEDED = openaiError(
  'context_length_exceeded',
  'Your input exceeds the context window of this model.',
)

const openai: Catalogue = ({ key, model }) => ({
  badKey: [401, openaiError('invalid_api_key', `Incorrect API key provided: ${echoed(key)}.`)],
  unknownModel: [
    404,
    openaiError('model_not_found', `The model \`${model}\` does not exist or you do not have access to it.`),
  ],
  noCredit: [
    429,
    openaiError('credit_balance_exhausted', 'You have no credits remaining.', 'insufficient_quota'),
  ],
  rateLimit: [429, openaiError('rate_limit_exceeded', `Rate limit reached for ${model}.`, 'requests')],
  overloaded: [503, openaiError('server_is_overloaded', 'The server is overloaded.', 'server_error')],
  tooLong: [400, CONTEXT_EXCEEDED],
  blocked: [
    403,
    openaiError(
      'unsupported_country_region_territory',
      'Country, region, or territory not supported',
      'request_forbidden',
    ),
  ],
  badRequest: invalidRequest('vendorA', quotingKey(key)),
})

const anthropic: Catalogue = ({ key, model }) => ({
  badKey: [401, anthropicError('authentication_error', 'Invalid API key')],
  unknownModel: [404, anthropicError('not_found_error', `model: ${model}`)],
  noCredit: invalidRequest('vendorB', 'Your credit balance is too low to access the Anthropic API.'),
  rateLimit: [
    429,
    anthropicError('rate_limit_error', "This request would exceed your organization's rate limit."),
  ],
  overloaded: [529, anthropicError('overloaded_error', 'Overloaded')],
  tooLong: invalidRequest('vendorB', 'prompt is too long: 210000 tokens > 200000 maximum'),
  blocked: [
    401,
    anthropicError(
      'authentication_error',
      'CORS requests are not allowed for this Organization because of its settings.',
    ),
  ],
  badRequest: invalidRequest('vendorB', quotingKey(key)),
})

const gemini: Catalogue = ({ key, model }, retryAfterMs) => ({
  badKey: key.includes('suspended')
    ? geminiFailure(
        403,
        'PERMISSION_DENIED',
        `Permission denied: Consumer 'api_key:${key}' has been suspended.`,
      )
    : geminiFailure(400, 'INVALID_ARGUMENT', 'API key not valid. Please pass a valid API key.', [
        { '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: 'API_KEY_INVALID' },
      ]),
  unknownModel: geminiFailure(404, 'NOT_FOUND', `models/${model} is not found for API version v1beta.`),
  noCredit: geminiFailure(402, 'RESOURCE_EXHAUSTED', 'Your prepayment credits are depleted.'),
  rateLimit: geminiFailure(
    429,
    'RESOURCE_EXHAUSTED',
    'You exceeded your current quota, please check your plan and billing details.',
    [
      { violations: [{ quotaId: 'GenerateRequestsPerMinutePerProjectPerModel-FreeTier' }] },
      retryAfterMs === undefined ? {} : { retryDelay: `${retryAfterMs / 1000}s` },
    ],
  ),
  overloaded: geminiFailure(503, 'UNAVAILABLE', 'The model is overloaded. Please try again later.'),
  tooLong: invalidRequest(
    'vendorC',
    'The input token count (1200000) exceeds the maximum allowed (1048576).',
  ),
  blocked: geminiFailure(400, 'FAILED_PRECONDITION', 'User location is not supported for the API use.'),
  badRequest: invalidRequest('vendorC', quotingKey(key)),
})

const azure: Catalogue = ({ key }) => ({
  badKey: [
    401,
    azureError(
      '401',
      'Access denied due to invalid subscription key or wrong API endpoint. Make sure to provide a valid key for an active subscription.',
    ),
  ],
  unknownModel: [
    404,
    azureError('DeploymentNotFound', 'The API deployment for this resource does not exist.'),
  ],
  noCredit: [403, azureError('SubscriptionDisabled', 'The subscription is disabled.')],
  rateLimit: [
    429,
    azureError('429', 'Requests have exceeded the token rate limit. You may ask for more quota.'),
  ],
  overloaded: [
    503,
    azureError('ServiceUnavailable', 'The service is temporarily unable to process your request.'),
  ],
  tooLong: [400, CONTEXT_EXCEEDED],
  blocked: [403, azureError('403', 'Access denied due to Virtual Network/Firewall rules.')],
  badRequest: invalidRequest('vendorA_cloud', quotingKey(key)),
})

export const FAILURES: Record<ProviderId, Catalogue> = {
  vendorA: openai,
  vendorB: anthropic,
  vendorC: gemini,
  vendorA_cloud: azure,
}
