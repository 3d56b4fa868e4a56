import { useTranslation } from 'react-i18next';

import { MessageComposer } from '@/components/chat/MessageComposer';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/overlays/useToast';
import type { OcSummary } from '@/services/generated/schema';
import { useStopTextStreamMutation } from '@/services/textStreams';
import { countCharacters } from '@/utils/textValidation';

import { openGenerateScreen } from '../openGenerateScreen';

// A longer name would wrap the placeholder onto a second line.
const MAX_PLACEHOLDER_NAME_LENGTH = 10;

type Props = { oc: OcSummary; activeRequestId: string | undefined; onSubmit: () => void };

export function ChatComposer({ oc: { id, name }, activeRequestId, onSubmit }: Props) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const [stopTextStream] = useStopTextStreamMutation();
  const isNameShort = countCharacters(name) <= MAX_PLACEHOLDER_NAME_LENGTH;

  return (
    <MessageComposer
      destination={{ kind: 'oc', conversationId: id }}
      placeholder={isNameShort ? t('chat.composer.placeholder', { name }) : t('chat.composer.shortPlaceholder')}
      leading={
        <IconButton
          icon="sparkles"
          variant="filled"
          color="ai-accent"
          accessibilityLabel={t('chat.generate')}
          onPress={() => openGenerateScreen(id)}
        />
      }
      onSubmit={onSubmit}
      onStop={activeRequestId ? () => stopTextStream(activeRequestId).unwrap().catch(showErrorToast) : undefined}
    />
  );
}
