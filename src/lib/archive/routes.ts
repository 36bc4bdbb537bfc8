import { formatIdentifier, parseIdentifier, type Identifier } from './identifier'

const SCHEME = /^[a-z][a-z\d+.-]*:\/\/+/i

const withId = (path: string, identifier: Identifier) =>
  `${path}?id=${encodeURIComponent(formatIdentifier(identifier))}`

export const paperRoute = (identifier: Identifier) => withId('/archive/paper', identifier)

export const abstractPageUrl = (identifier: Identifier) =>
  `https://arxiv.org/abs/${formatIdentifier(identifier)}`

/**
 * The route for an incoming link: an arXiv address, or the app's own scheme followed by an identifier in any
 * spelling, as its path or as a parameter.
 */
export function archiveRouteFor(link: string): string {
  const target = link.replace(SCHEME, '').replace(/^\/+/, '')
  // An ordinary launch arrives as the bare scheme.
  if (target === '') return '/'
  const [path, query = ''] = target.replace(/#.*/, '').split('?')
  // Unlike decodeURIComponent, this never throws on a broken escape.
  const pieces = [...new URLSearchParams(`path=${path}&${query}`).values()]
  const identifier = pieces.map(parseIdentifier).find(Boolean)
  return identifier ? withId('/archive/link', identifier) : '/archive/link'
}
