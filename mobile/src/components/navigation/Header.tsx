import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n';
import { useSession } from '@/state/session';
import { useLargeText } from '@/theme';
import { Icon, IconButton, Text, Touchable } from '../ui';
import { Logo } from './Logo';
import { goBack } from './routing';
import { useSystemBack } from './use-system-back';

/** What the header shows at its end unless a screen has actions of its own: the bell, on tabs. */
export const HeaderActions = createContext<ReactNode>(null);

export interface HeaderProps {
  /** By default, every screen but a tab has a Back button. */
  back?: boolean;
  /** Replaces going back, for the button here and for Android's own. */
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Only the Back button, for screens that show a logo of their own. */
  plain?: boolean;
}

/** On a tab it leads to the agency picker. Elsewhere, switching would strand the open screen. */
export function AgencyName({ switches }: { switches?: boolean }) {
  const t = useCommonText();
  const large = useLargeText();
  const agency = useSession((session) => session.agency);
  const name = (
    <View className="shrink">
      <Text variant={large ? 'caption' : 'heading'} weight="extrabold" tone="brand">
        {agency?.name ?? t('appName')}
      </Text>
      {!large && !!agency?.region && (
        <Text variant="caption" tone="muted">
          {agency.region}
        </Text>
      )}
    </View>
  );
  if (!switches) return name;
  return (
    <Touchable
      accessibilityHint={t('switchAgency')}
      onPress={() => router.push('/agencies')}
      className="max-w-full flex-row items-center gap-1 self-start"
    >
      {name}
      <Icon name="expand-more" size={20} color="brand" />
    </Touchable>
  );
}

export function Header({ back, onBack, actions, plain, isTab }: HeaderProps & { isTab?: boolean }) {
  useSystemBack(onBack);
  const t = useCommonText();
  const { top } = useSafeAreaInsets();
  const agency = useSession((session) => session.agency);
  const usualActions = use(HeaderActions);
  // Enlarged, a long name would fill half the screen, so it scrolls with the page instead.
  const large = useLargeText();
  const backButton = back && (
    <IconButton
      icon="arrow-back"
      color="ink"
      label={t('back')}
      onPress={() => (onBack ?? goBack)()}
    />
  );
  if (plain) {
    return (
      <View
        role="banner"
        className="w-full max-w-column items-start self-center pl-1"
        style={{ paddingTop: top + 8 }}
      >
        {backButton}
      </View>
    );
  }
  return (
    <View role="banner" className="border-b border-line bg-card" style={{ paddingTop: top }}>
      <View
        className={`min-h-[60px] w-full max-w-column flex-row items-center self-center py-2 pr-2 ${back ? 'pl-1' : 'pl-4'}`}
      >
        {backButton}
        <Logo agency={agency} size={36} />
        <View className="flex-1 px-2.5">{!large && <AgencyName switches={isTab} />}</View>
        {actions ?? usualActions}
      </View>
    </View>
  );
}
