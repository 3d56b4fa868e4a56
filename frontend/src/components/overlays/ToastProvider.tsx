import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/services/errorMessages';

import { ToastStateContext, ToastViewport, type Toast } from './ToastViewport';
import { ToastCommandsContext, type ToastCommands } from './useToast';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [viewportIds, setViewportIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const commands = useMemo<ToastCommands>(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      showErrorToast: (error) => setToast({ message: getErrorMessage(error), tone: 'danger' }),
    }),
    [],
  );

  const registerViewport = useCallback((viewportId: string) => {
    setViewportIds((ids) => [viewportId, ...ids]);
    return () => setViewportIds((ids) => ids.filter((id) => id !== viewportId));
  }, []);

  return (
    <ToastCommandsContext value={commands}>
      <ToastStateContext value={{ toast, topViewportId: viewportIds[0], registerViewport }}>
        {children}
        <ToastViewport />
      </ToastStateContext>
    </ToastCommandsContext>
  );
}
