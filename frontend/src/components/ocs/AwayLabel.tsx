import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Marks a proactive message. */
export function AwayLabel() {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="moon" size={12} color="ai-accent" />
      <AppText variant="badge" color="ai-accent" className="shrink">
        {t('ocs.list.awayLabel')}
      </AppText>
    </View>
  );
}
