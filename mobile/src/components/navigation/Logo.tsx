import type { Agency } from '@govproc/core/agencies';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { colorsFor, useScheme } from '@/theme';
import { Icon } from '../ui';

/** An agency's logo, or the app's own where there is no agency. */
export function Logo({ agency, size }: { agency?: Agency | null; size: number }) {
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const scheme = useScheme();
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View aria-hidden>
      {agency && (!agency.logoUrl || agency.logoUrl === failedUrl) ? (
        <View
          className="items-center justify-center"
          style={{ ...shape, backgroundColor: colorsFor(scheme, agency.primaryColor).brand }}
        >
          <Icon name="account-balance" size={size * 0.55} color="on-brand" />
        </View>
      ) : (
        <Image
          source={agency?.logoUrl ?? require('@/assets/logo.png')}
          accessibilityLabel=""
          contentFit="contain"
          style={shape}
          onError={() => setFailedUrl(agency?.logoUrl)}
        />
      )}
    </View>
  );
}
