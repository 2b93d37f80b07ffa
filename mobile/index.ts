import 'expo-router/entry';
import './src/features/shell/background';
