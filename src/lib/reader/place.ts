import { createStore } from 'zustand/vanilla'
import type { ReadingPosition } from '../viewer/textSurface'
import { afterLeaving, afterMoving, isFar, type WayBack } from './wayBack'

interface PlaceParts {
  start: ReadingPosition
  pageCount: number
  /** Moves whichever surface is showing. */
  steer(target: ReadingPosition): void
  save(position: ReadingPosition): void
}

export type Place = ReturnType<typeof createPlace>

/** Where the reader is in a document, and where they jumped from. It outlasts a change of surface. */
export function createPlace({ start, pageCount, steer, save }: PlaceParts) {
  const state = createStore(() => ({ position: start, wayBack: [] as WayBack }))
  const position = () => state.getState().position
  let searchedFrom: ReadingPosition | null = null

  function arrive(to: ReadingPosition, wayBack = afterMoving(state.getState().wayBack, position(), to)) {
    state.setState({ position: to, wayBack })
    save(to)
  }

  /** The surface's own report follows, with the exact place. */
  function go(target: ReadingPosition, wayBack?: WayBack) {
    searchedFrom = null
    arrive({ zoom: position().zoom, ...target }, wayBack)
    steer(target)
  }

  function left(from: ReadingPosition) {
    searchedFrom = null
    state.setState(({ wayBack }) => ({ wayBack: afterLeaving(wayBack, from) }))
  }

  return {
    state,
    position,
    left,
    moved(to: ReadingPosition) {
      arrive(to)
      if (searchedFrom && isFar(searchedFrom, to)) left(searchedFrom)
    },
    /** A search or a revealed highlight moves the view by itself. If that leads far, the way back is offered. */
    mayBeLedAway() {
      searchedFrom = position()
    },
    jumpTo(target: ReadingPosition) {
      const from = position()
      const { wayBack } = state.getState()
      const isReturning = wayBack.at(-1)?.page === target.page
      go(target, isFar(from, target) && !isReturning ? afterLeaving(wayBack, from) : undefined)
    },
    turn(pages: 1 | -1) {
      const page = position().page + pages
      if (page >= 1 && page <= pageCount) go({ page })
    },
    goBack() {
      const { wayBack } = state.getState()
      const target = wayBack.at(-1)
      if (target) go(target, wayBack.slice(0, -1))
    },
    forgetWayBack: () => state.setState({ wayBack: [] }),
  }
}
