import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { providerName } from '@/lib/ai/adapters'
import type { Outcome, ProviderForm } from '@/lib/ai/providerForm'
import type { Account } from '@/lib/ai/providers'
import { connectionOf, hasOwnEndpoint } from '@/lib/ai/providerSettings'
import { providers } from '@/services/providers'
import { space } from '@/theme/metrics'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { ProviderErrorBanner } from './ProviderErrorBanner'

interface Props {
  form: ProviderForm
  account: Account
}

/** These come last in a card, so that one which appears never moves a button from under a finger. */
export function ProviderNotices({ form, account }: Props) {
  const outcome = useStore(form.state, (state) => state.outcome)
  return (
    <>
      {outcome && <OutcomeNotice form={form} account={account} outcome={outcome} />}
      <AccountNotice form={form} account={account} />
    </>
  )
}

function OutcomeNotice({ form, account, outcome }: Props & { outcome: Outcome }) {
  const active = useStore(providers.state, (state) => state.active)
  const { model } = connectionOf(form.provider, account)
  switch (outcome.is) {
    case 'saved':
      return <Status message="Saved" succeeded />
    case 'working':
      return <Status message={`The key works with ${model}`} succeeded />
    case 'testing':
      return (
        <Status message={`Waiting for ${providerName(form.provider)}…`}>
          <Button label="Cancel" look="quiet" onPress={form.cancel} />
        </Status>
      )
    case 'removed':
      return (
        <Status
          message={active ? `Key removed. The active provider is ${providerName(active)}.` : 'Key removed'}
        >
          {outcome.undo && <Button label="Undo" look="quiet" onPress={outcome.undo} />}
        </Status>
      )
    case 'failed':
      return <ProviderErrorBanner error={outcome.error} onRetry={outcome.retry} inSettings />
  }
}

function AccountNotice({ form, account: { keyLost, savedKey, endpoint, deployment } }: Props) {
  if (keyLost) {
    return (
      <Banner tone="notice" message="Save this key again" detail="The saved key can no longer be read." />
    )
  }
  if (!savedKey || !hasOwnEndpoint(form.provider)) return null
  if (endpoint && savedKey.endpoint !== endpoint) {
    return (
      <Banner
        tone="notice"
        message={`Send the saved key to ${new URL(endpoint).host}?`}
        detail={`It was saved for ${savedKey.endpoint ?? 'no endpoint'}. Nothing is sent until you confirm, or save a new key.`}
      >
        <Button label="Confirm" look="primary" onPress={() => form.confirmEndpoint(endpoint)} />
      </Banner>
    )
  }
  if (!endpoint || !deployment) {
    return (
      <Banner tone="notice" message={`Add the ${endpoint ? 'deployment' : 'endpoint'} to use this key`} />
    )
  }
  return null
}

function Status({
  message,
  succeeded,
  children,
}: PropsWithChildren<{ message: string; succeeded?: boolean }>) {
  return (
    <View style={styles.status}>
      {succeeded && <Icon name="checkmark-circle" size={20} color="success" />}
      <Text variant="button" color={succeeded ? 'success' : 'text'} role="status" style={styles.words}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
})
