import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export type ToastCommands = {
  showToast(message: string, tone?: 'success' | 'danger'): void;
  /** Shows the user-facing message of `error`. */
  showErrorToast(error: unknown): void;
};

export const ToastCommandsContext = createContext<ToastCommands | null>(null);

export function useToast(): ToastCommands {
  return useRequiredContext(ToastCommandsContext, 'ToastCommandsContext');
}
