import { sumBy, throttle } from 'es-toolkit'
import { readingAhead } from '../engine/readAhead'
import { PDFFindController, type EventBus, type PDFDocumentProxy, type PDFLinkService } from '../pdfjs'
import type { Emit } from './emit'
import { pageRectOf } from './pageRects'
import type { Stage } from './stage'

const REPORT_MS = 60
/** The app sends the query as it is typed, and pdf.js keeps the pages' text, so it need not wait long. */
const TYPING_MS = 30

interface FinderParts {
  pdf: PDFDocumentProxy
  eventBus: EventBus
  linkService: PDFLinkService
  stage: Stage
  emit: Emit
}

export class Finder extends PDFFindController {
  private query: string | undefined
  private readonly report = throttle(() => this.tellCount(), REPORT_MS, { edges: ['trailing'] })

  constructor(private readonly parts: FinderParts) {
    super({ eventBus: parts.eventBus, linkService: parts.linkService, delay: TYPING_MS })
    this.onIsPageVisible = (page: number) => parts.stage.pagesInView().includes(page)
    this.setDocument(readingAhead(parts.pdf))
    parts.eventBus.on('updatefindcontrolstate', this.report)
  }

  /** The first call starts reading the text, so an empty query gets it ready while the reader types. */
  search(query: string, step?: 'next' | 'previous') {
    const isNew = query !== this.query
    this.query = query
    if (!isNew && !step) return this.tellCount()
    const type = isNew ? '' : 'again'
    this.parts.eventBus.dispatch('find', {
      type,
      query,
      highlightAll: true,
      findPrevious: step === 'previous',
    })
  }

  /** Stops the search, which would otherwise read on to the last page. */
  end() {
    this.report.cancel()
    this.setDocument(null as never)
  }

  private tellCount() {
    if (!this.query) return this.parts.emit('found', { current: 0, total: 0, searching: false })
    // The matches are still those of the last query.
    if (this._dirtyMatch) return this.parts.emit('found', { current: 0, total: 0, searching: true })
    const count = (pages: (unknown[] | undefined)[]) => sumBy(pages, (matches) => matches?.length ?? 0)
    const { pageIdx, matchIdx } = this.selected!
    this.parts.emit('found', {
      current: matchIdx < 0 ? 0 : count(this.pageMatches!.slice(0, pageIdx)) + matchIdx + 1,
      total: count(this.pageMatches!),
      searching: this._pendingFindMatches!.size > 0,
    })
  }

  /** pdf.js says nothing when it has searched a page without a match, not even the last. */
  override match(...search: Parameters<PDFFindController['match']>) {
    this.report()
    return super.match(...search)
  }

  override scrollMatchIntoView({
    element,
    pageIndex,
    matchIndex,
  }: Parameters<PDFFindController['scrollMatchIntoView']>[0]) {
    const { pageIdx, matchIdx } = this.selected!
    if (!this._scrollMatches || !element || pageIndex !== pageIdx || matchIndex !== matchIdx) return
    this._scrollMatches = false
    const { stage } = this.parts
    stage.reveal(pageRectOf(stage, pageIndex + 1, element.getBoundingClientRect()))
  }
}
