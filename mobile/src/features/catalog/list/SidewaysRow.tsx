import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A row that scrolls to the screen's edges. */
export function SidewaysRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
    >
      <View className="flex-row gap-2 px-4">{children}</View>
    </ScrollView>
  );
}
