import { useEffect } from 'react'
import { keepAwake } from '@/platform/keepAwake'

export function useKeepAwake(tag: string, wanted: boolean) {
  useEffect(() => (wanted ? keepAwake(tag) : undefined), [tag, wanted])
}
