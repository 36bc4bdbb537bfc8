import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand/vanilla'

export const network = createStore(() => ({ online: true }))

// Only a definite "no" counts: while the system is unsure, a request is the best test.
const publish = ({ isConnected }: NetworkState) => network.setState({ online: isConnected !== false })

addNetworkStateListener(publish)
void getNetworkStateAsync().then(publish)
