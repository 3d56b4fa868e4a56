import { useEffect, useState } from 'react';
import { DeviceEventEmitter, Image, Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { FLOATING_SHADOW, THEME_COLORS } from '@/constants/theme';
import type { PushMessage } from '@/integrations/pushService';

import { PUSH_DISPLAY_EVENT, PUSH_OPEN_EVENT } from './consolePushService';

const DISPLAY_DURATION_MS = 5000;
const MARGIN = 8;

/** A stand-in for the system's notification banner. */
export function PushBanner() {
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(PUSH_DISPLAY_EVENT, setMessage);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const timeoutId = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (!message) return null;
  return (
    <Pressable
      role="link"
      style={styles.banner}
      onPress={() => {
        setMessage(null);
        DeviceEventEmitter.emit(PUSH_OPEN_EVENT, message.target);
      }}
    >
      <Image source={require('../../assets/brand/icon.png')} style={styles.icon} />
      <View style={styles.text}>
        <AppText variant="label">{message.title}</AppText>
        {message.body ? (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {message.body}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + MARGIN,
    left: MARGIN,
    right: MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: 24,
    backgroundColor: THEME_COLORS.dark['control-background'],
    boxShadow: FLOATING_SHADOW,
  },
  icon: { width: 38, height: 38, borderRadius: 10 },
  text: { flex: 1 },
});
