import { useState } from 'react'
import { StyleSheet, View, type LayoutRectangle } from 'react-native'
import { useStore } from 'zustand'
import { useStage, type Reading } from '@/hooks/useReading'
import { reader } from '@/services/reader'
import { useColors } from '@/theme/useColors'
import { TranslationLayer } from '../translation/TranslationLayer'
import { ViewerHost } from '../viewer/ViewerHost'
import { FindBar } from './FindBar'
import { NativePages } from './NativePages'
import { Opening, Unavailable } from './Notices'
import { unseen } from './unseen'
import { WayBack } from './WayBack'

/** The two surfaces and what floats over them. The native one lies on top, so the viewer can draw unseen. */
export function PageArea({ reading }: { reading: Reading | null }) {
  const { desk } = useColors()
  const stage = useStage(reading?.visit)
  const documentId = useStore(reader.state, (state) => state.documentId)
  // The native view is given the Find bar's room too, or the bar would make it reload during the switch.
  const [area, setArea] = useState<LayoutRectangle | null>(null)
  const isOnText = stage?.status === 'showing' && stage.surface === 'text'

  return (
    <View testID="page-area" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
      {reading && <FindBar finder={reading.visit.finder} />}
      <View style={[styles.area, { backgroundColor: desk }]}>
        <View {...unseen(!isOnText)} style={StyleSheet.absoluteFill}>
          <ViewerHost />
        </View>
        {area && <NativePages width={area.width} height={area.height} />}
        {reading && stage?.status === 'showing' && <WayBack place={reading.visit.place} />}
        {reading && isOnText && <TranslationLayer document={reading.document} />}
        {stage?.status === 'opening' && <Opening />}
        {documentId !== null && <Unavailable documentId={documentId} stage={stage} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } })
