import { useEffect, useId } from 'react'
import { createStore, useStore } from 'zustand'

const sheets = createStore(() => ({ waiting: [] as string[], onScreen: null as string | null }))

function leave(id: string) {
  sheets.setState(({ onScreen }) => ({ onScreen: onScreen === id ? null : onScreen }))
}

/**
 * iOS drops a modal that is presented while another is up or still leaving. So the newest sheet waits until
 * the one before it has gone, and that one returns afterwards.
 */
export function useSheetTurn(wanted: boolean) {
  const id = useId()
  const hasTurn = useStore(
    sheets,
    ({ waiting, onScreen }) => waiting.at(-1) === id && (onScreen === null || onScreen === id),
  )

  useEffect(() => {
    if (!wanted) return
    sheets.setState(({ waiting }) => ({ waiting: [...waiting, id] }))
    return () => sheets.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== id) }))
  }, [wanted, id])
  useEffect(() => () => leave(id), [id])

  return {
    shown: wanted && hasTurn,
    onArrive: () => sheets.setState({ onScreen: id }),
    onGone: () => leave(id),
  }
}

export const useIsSheetOpen = () => useStore(sheets, ({ waiting }) => waiting.length > 0)
