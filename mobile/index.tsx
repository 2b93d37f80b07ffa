import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import './src/features/shell/background';
import { startUp } from './src/features/shell/start-up';
import { watchCrashes } from './src/services/crashes';

void watchCrashes();
startUp();
// expo-router's own entry draws the first screen as a transition, in slices, which takes longer.
registerRootComponent(() => <ExpoRoot context={require.context('./app')} />);
