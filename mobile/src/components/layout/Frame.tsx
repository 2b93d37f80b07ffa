import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from '../navigation/Header';
import { KeyboardRoom } from './keyboard';

export interface FrameProps extends HeaderProps {
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
}

export const COLUMN = 'w-full max-w-column self-center px-4';

export const useIsTab = () => use(BottomTabBarHeightContext) !== undefined;

/** The room that scrolling content leaves at its end, for the tab bar or the home bar. */
export function useBottomRoom(hasFooter: boolean): number {
  const { bottom } = useSafeAreaInsets();
  const tabBar = use(BottomTabBarHeightContext);
  return 16 + (hasFooter ? 0 : (tabBar ?? bottom));
}

/** Header, content and footer, clear of the system's bars. It does not scroll; `Screen` does. */
export function Frame({ footer, children, ...header }: FrameProps & { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  const isTab = useIsTab();
  const paddingBottom = useBottomRoom(false) - 4;
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      <KeyboardRoom>
        <Header back={!isTab} isTab={isTab} {...header} />
        <View role="main" className="flex-1">
          {children}
          {!!footer && (
            <View className="border-t border-line bg-card pt-3" style={{ paddingBottom }}>
              <View className={`gap-2 ${COLUMN}`}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardRoom>
    </View>
  );
}
