import type { Agency } from '@govproc/core/agencies';
import { View } from 'react-native';
import { Text } from '../ui';
import { Logo } from './Logo';

/** The centred logo and title of the screens that come before the tabs. */
export function Welcome({
  agency,
  title,
  message,
}: {
  agency?: Agency;
  title: string;
  message: string;
}) {
  return (
    <View className="items-center gap-2 pb-3">
      <Logo agency={agency} size={76} />
      <Text variant="title" level={1} className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
