import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { MenuRowProps } from '../MenuRow';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type ActionMenu = {
  title?: string;
  /** An excerpt of the item that the actions apply to. */
  preview?: { text: string; caption: string };
  /** A false entry is omitted. The chosen action runs after the sheet has closed. */
  actions: (MenuRowProps | false)[];
};

export type Dialogs = {
  /** Resolves with whether the user confirmed, after the sheet has closed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showActionMenu(menu: ActionMenu): void;
};

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}
