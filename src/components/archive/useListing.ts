import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { createListing } from '@/lib/archive/listing'
import type { Query } from '@/lib/archive/query'
import { archive } from '@/services/archive'
import { network } from '@/services/network'

/** Loads while the component is mounted, and again by itself when the network returns. */
export function useListing(query: Query) {
  const listing = useMemo(() => createListing(archive, query), [query])

  useEffect(() => {
    void listing.start()
    const unsubscribe = network.subscribe(({ online }, before) => {
      if (online && !before.online) void listing.retry()
    })
    return () => {
      unsubscribe()
      listing.stop()
    }
  }, [listing])

  return { ...useStore(listing.state), loadMore: listing.loadMore, retry: listing.retry }
}
