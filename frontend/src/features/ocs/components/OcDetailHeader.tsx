import { FloatingHeader } from '@/components/screen/FloatingHeader';
import type { OcResponse } from '@/services/generated/schema';

import { OwnerActions, VisitorActions } from './OcHeaderActions';

type Props = { oc: OcResponse | undefined; isOverArtwork: boolean };

export function OcDetailHeader({ oc, isOverArtwork }: Props) {
  const Actions = oc?.isOwn ? OwnerActions : VisitorActions;

  return (
    <FloatingHeader
      title={oc?.name}
      isOverArtwork={isOverArtwork}
      actions={oc && <Actions oc={oc} variant={isOverArtwork ? 'overlay' : 'plain'} />}
    />
  );
}
