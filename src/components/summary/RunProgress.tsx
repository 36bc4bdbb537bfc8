import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { stageLabel, type Progress } from '@/lib/summary/progress'
import { space } from '@/theme/metrics'
import { Button } from '../ui/Button'
import { ProgressBar } from '../ui/ProgressBar'
import { Spinner } from '../ui/Spinner'
import { Text } from '../ui/Text'
import { PartsBar } from './PartsBar'

function Countdown({ until }: { until: number }) {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  return (
    <Text variant="label" color="accentStrong">
      Rate limited; going on in {Math.max(1, Math.ceil((until - now) / 1000))} s
    </Text>
  )
}

export function RunProgress({ progress, onCancel }: { progress: Progress; onCancel(): void }) {
  const { step, extracted, parts, resumesAt } = progress
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <Spinner label="Working" />
        <Text variant="title" role="status" aria-live="polite" style={styles.stage}>
          {stageLabel(progress)}
        </Text>
        <Button label="Cancel" onPress={onCancel} />
      </View>
      {step === 0 ? <ProgressBar label="Pages read" fraction={extracted} /> : <PartsBar parts={parts} />}
      {resumesAt === null ? (
        <Text variant="caption" color="muted">
          You can close this and keep reading.
        </Text>
      ) : (
        <Countdown key={resumesAt} until={resumesAt} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stage: { flex: 1 },
})
