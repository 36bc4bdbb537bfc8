import { Platform } from 'react-native'

/**
 * Props for a view that stays laid out while it cannot be seen or reached. It is never flattened away, as that
 * would move the views inside it to another parent, and they would reload.
 */
export const unseen = (hidden: boolean) => ({
  collapsable: false,
  'aria-hidden': hidden,
  ...(Platform.OS === 'web' && { inert: hidden }),
})
