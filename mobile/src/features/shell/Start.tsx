import { Redirect } from 'expo-router';
import { useReceipt } from '@/features/filing';

export function Start() {
  return <Redirect href={useReceipt() ? '/filed' : '/catalog'} />;
}
