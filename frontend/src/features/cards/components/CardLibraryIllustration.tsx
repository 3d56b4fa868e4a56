import { View } from 'react-native';

import { CharacterCard } from '@/components/cards/CharacterCard';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CardTemplate } from '@/services/generated/schema';

// In drawing order.
const LAYERS: { template: CardTemplate; className: string }[] = [
  { template: 'photocard', className: 'absolute left-0 top-4 -rotate-12' },
  { template: 'ticket', className: 'absolute right-0 top-4 rotate-12' },
  { template: 'holo', className: 'self-center' },
];

/** Three overlapping cards with the user's name and avatar. */
export function CardLibraryIllustration() {
  const { displayName, handle, avatar } = useCurrentUser();
  const fields = { title: displayName, subtitle: '', quote: '', traits: [] };

  return (
    <View aria-hidden className="h-48 w-64">
      {LAYERS.map(({ template, className }) => (
        <View key={template} className={className}>
          <CharacterCard template={template} fields={fields} image={avatar} handle={handle} width={116} />
        </View>
      ))}
    </View>
  );
}
