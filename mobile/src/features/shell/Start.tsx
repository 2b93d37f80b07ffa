import { Redirect } from 'expo-router';
import { useReceipt } from '@/state/receipts';

export function Start() {
  return <Redirect href={useReceipt() ? '/filed' : '/catalog'} />;
}
