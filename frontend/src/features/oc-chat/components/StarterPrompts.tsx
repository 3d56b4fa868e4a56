import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { MessageText } from '@/components/chat/MessageText';
import { Icon } from '@/components/Icon';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { submitDraft } from '@/store/outbox/composerCommands';
import { draftChanged, selectComposerDraft } from '@/store/outbox/composerDrafts';
import { playLightHaptic } from '@/utils/haptics';

const STARTER_KEYS = ['introduction', 'day', 'adventure'] as const;
// In a shorter window, all the prompts would push a greeting over the OC's face.
const FULL_LIST_MIN_HEIGHT = 740;

type Props = { ocId: string; hasGreeting?: boolean };

/** Opening messages that send with one tap. They are hidden while the composer has text, which a tap would replace. */
export function StarterPrompts({ ocId, hasGreeting = false }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const windowHeight = useWindowDimensions().height;
  const starterKeys = hasGreeting && windowHeight < FULL_LIST_MIN_HEIGHT ? STARTER_KEYS.slice(0, 1) : STARTER_KEYS;
  const hasDraft = useAppSelector((state) => selectComposerDraft(state, ocId).text !== '');
  if (hasDraft) return null;

  function sendStarter(text: string): void {
    playLightHaptic();
    dispatch(draftChanged({ conversationId: ocId, text }));
    dispatch(submitDraft({ kind: 'oc', conversationId: ocId }));
  }

  return (
    <View className="gap-2 px-4 py-2">
      {starterKeys
        .map((key) => t(`chat.starters.${key}`))
        .map((text) => (
          <Pressable
            key={text}
            role="button"
            onPress={() => sendStarter(text)}
            className="min-h-12 flex-row items-center gap-3 rounded-tile border border-border bg-card-background/95 px-4 py-2.5 active:opacity-70"
          >
            <View className="flex-1">
              <MessageText body={text} />
            </View>
            <Icon name="arrow-up-circle" size={22} color="brand" />
          </Pressable>
        ))}
    </View>
  );
}
