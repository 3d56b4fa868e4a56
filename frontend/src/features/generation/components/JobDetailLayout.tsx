import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import type { GenJobResponse } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';

type Props = { job: GenJobResponse; footer?: ReactNode; children: ReactNode };

/** Shows the prompt of `job`, which expands on a press, above `children`. */
export function JobDetailLayout({ job, footer, children }: Props) {
  const { t } = useTranslation();
  const [isPromptExpanded, setIsPromptExpanded] = useState(false);
  const details = [job.oc?.name, t(`generation.styles.${job.style}`), formatRelativeTime(job.createdAt)];

  return (
    <ScreenScrollView contentClassName="gap-3 px-4" footer={footer}>
      <Pressable
        role="button"
        aria-expanded={isPromptExpanded}
        onPress={() => setIsPromptExpanded(!isPromptExpanded)}
        className="min-h-11 flex-row gap-3 pt-1 active:opacity-70"
      >
        {job.oc ? <Avatar name={job.oc.name} media={job.oc.image} size={40} /> : <IconTile icon="sparkles" size={40} />}
        <View className="flex-1">
          <AppText font="semibold" numberOfLines={isPromptExpanded ? undefined : 2}>
            {job.prompt}
          </AppText>
          <AppText variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Pressable>
      {children}
    </ScreenScrollView>
  );
}
