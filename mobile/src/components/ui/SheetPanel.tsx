import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { KeyboardRoom } from '../layout/keyboard';
import { revealFocusedField, useKeepPlace } from '../layout/reveal';

// The library's own ground and handle are announced as sliders, in English.
function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-[28px] bg-card" />;
}

function Handle() {
  return <View className="my-3 h-1 w-10 self-center rounded-full bg-line" />;
}

export function SheetPanel({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const top = insets.top + 24;
  const position = useSharedValue(0);
  const onLayout = useKeepPlace();
  // The library undoes any scrolling until the keyboard has pushed the sheet all the way up.
  useAnimatedReaction(
    () => position.get() === top,
    (isUp, wasUp) => {
      if (isUp && !wasUp) scheduleOnRN(revealFocusedField);
    },
    [top],
  );

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim web:outline-none"
      />
      <KeyboardRoom>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={top}
          animatedPosition={position}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" onLayout={onLayout}>
            <View
              className="w-full max-w-column gap-3 self-center px-4 pt-1"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </KeyboardRoom>
    </GestureHandlerRootView>
  );
}
