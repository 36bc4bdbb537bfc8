import { useEffect, useId } from 'react'
import { createStore, useStore } from 'zustand'

const fields = createStore(() => ({ focused: null as string | null }))

/** A text field in the Reader says when it has focus, so that the listener for keys leaves focus with it. */
export function useReportTyping(hasFocus: boolean) {
  const id = useId()
  useEffect(() => {
    if (!hasFocus) return
    fields.setState({ focused: id })
    return () => fields.setState(({ focused }) => ({ focused: focused === id ? null : focused }))
  }, [hasFocus, id])
}

export const useIsTyping = () => useStore(fields, ({ focused }) => focused !== null)
