import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n';
import { feelSelection } from '@/services/haptics';
import { SHADOWS, useFontScale } from '@/theme';
import { useKeyboardOpen } from '../layout/keyboard';
import { Icon, Text, Touchable, type IconName } from '../ui';

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  raised?: boolean;
}

/** A floating capsule. Five enlarged labels do not fit, so it then names only the open tab. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const t = useCommonText();
  const large = useFontScale() > 1.15;
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const open = tabs.find(({ name }) => name === state.routes[state.index]?.name);
  if (useKeyboardOpen()) return null;

  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      className="absolute bottom-0 w-full max-w-[480px] self-center px-3 pt-5"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      pointerEvents="box-none"
      // A browser measures it as 0 behind another screen, which would draw every tab again.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
    >
      {/* Hides the sliver of text that would scroll by under the capsule. */}
      <View className="absolute inset-x-0 bottom-0 h-1/2 bg-page" />
      <View
        className="rounded-[32px] border border-line bg-card px-1 py-1.5"
        style={SHADOWS.floating}
      >
        <View role="tablist" className="flex-row">
          {tabs.map((tab) => {
            const tone = tab === open ? 'brand' : 'muted';
            return (
              <Touchable
                key={tab.name}
                role="tab"
                aria-label={tab.label}
                aria-selected={tab === open}
                className={`flex-1 items-center gap-0.5 ${large ? 'justify-center' : 'justify-end'}`}
                onPress={() => {
                  feelSelection();
                  const target = state.routes.find(({ name }) => name === tab.name)?.key;
                  navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
                  navigation.navigate(tab.name);
                }}
              >
                {tab.raised ? (
                  <View
                    className="-mt-6 h-14 w-14 items-center justify-center rounded-full border-[3px] border-card bg-brand"
                    style={SHADOWS.floating}
                  >
                    <Icon name={tab.icon} size={26} color="on-brand" />
                  </View>
                ) : (
                  <View
                    className={`rounded-full px-3 py-0.5 ${tab === open ? 'bg-brand-soft' : 'bg-card'}`}
                  >
                    <Icon name={tab.icon} size={24} color={tone} />
                  </View>
                )}
                {!large && (
                  <Text variant="caption" weight="semibold" tone={tone} className="text-center">
                    {tab.label}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
        {large && (
          <Text aria-hidden variant="caption" weight="bold" tone="brand" className="text-center">
            {open?.label}
          </Text>
        )}
      </View>
    </View>
  );
}
