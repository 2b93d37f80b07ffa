import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { closeBanners, openBanner, useBanners } from '@/services/push/tray.web';
import { useLargeText } from '@/theme';
import { useText } from './text';

/** The latest notification, above the screen rather than over it, so that it hides nothing. */
export function Banner() {
  const t = useText();
  const large = useLargeText();
  const notice = useBanners((shown) => shown.at(-1));
  return (
    <View aria-live="polite" className="bg-info-soft">
      {notice && (
        <View className="w-full max-w-column flex-row items-center self-center py-2 pl-4 pr-2">
          <Touchable
            className="flex-1 flex-row items-center gap-3"
            onPress={() => openBanner(notice)}
          >
            {!large && <Icon name="notifications-active" color="brand" />}
            <View className="flex-1">
              {!large && (
                <Text variant="caption" tone="muted">
                  {notice.title}
                </Text>
              )}
              <Text variant={large ? 'caption' : 'small'} weight="bold">
                {notice.body}
              </Text>
            </View>
          </Touchable>
          <IconButton icon="close" color="muted" label={t('dismiss')} onPress={closeBanners} />
        </View>
      )}
    </View>
  );
}
