import 'expo-router/entry';
import './src/features/shell/background';
import { watchCrashes } from './src/services/crashes';

void watchCrashes();
