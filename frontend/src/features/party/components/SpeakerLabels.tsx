import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { PartyMessageResponse, PartyPersona } from '@/services/generated/schema';

/** Renders nothing without `persona`. */
export function OwnPersonaLabel({ persona }: { persona?: PartyPersona | null }) {
  const { t } = useTranslation();
  if (!persona) return null;

  return (
    <AppText variant="caption" color="muted" numberOfLines={1}>
      {t('party.room.youAs', { name: persona.name })}
    </AppText>
  );
}

/** It wraps and is never truncated, so that a long persona name cannot hide the handle. */
export function MemberSpeakerLabel({ author, persona }: Pick<PartyMessageResponse, 'author' | 'persona'>) {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" color="muted">
      <AppText variant="caption" font="semibold">
        {persona?.name ?? author.displayName}
      </AppText>
      {persona && ` · ${t('party.room.playedBy', { handle: author.handle })}`}
    </AppText>
  );
}
