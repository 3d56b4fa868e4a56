import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { MenuRow } from '../MenuRow';
import { Sheet } from './Sheet';
import { DialogsContext, type ActionMenu, type Confirmation, type Dialogs } from './useDialogs';

type DialogContent = ActionMenu | (Confirmation & { onConfirm: () => void });
type DialogState = { content?: DialogContent; isOpen: boolean; onDismissed?: () => void };

function MenuPreview({ text, caption }: NonNullable<ActionMenu['preview']>) {
  return (
    <View className="mx-4 mb-2 mt-1 gap-0.5 rounded-thumbnail bg-control-background px-3.5 py-2.5">
      <AppText numberOfLines={2}>{text}</AppText>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </View>
  );
}

/** Hosts the sheets of useDialogs. iOS presents a modal only from the topmost one, so a modal needs its own provider. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [{ content, isOpen, onDismissed }, setDialog] = useState<DialogState>({ isOpen: false });

  const dialogs = useMemo<Dialogs>(() => {
    function openDialog(dialog: Omit<DialogState, 'isOpen'>): void {
      Keyboard.dismiss();
      setDialog({ ...dialog, isOpen: true });
    }
    return {
      showActionMenu: (menu) => openDialog({ content: menu }),
      requestConfirmation: (confirmation) =>
        new Promise((resolve) =>
          openDialog({
            content: { ...confirmation, onConfirm: () => resolve(true) },
            onDismissed: () => resolve(false),
          }),
        ),
    };
  }, []);

  function cancelDialog(): void {
    setDialog((dialog) => ({ ...dialog, isOpen: false }));
  }

  function selectAction(action: () => void): void {
    setDialog((dialog) => ({ ...dialog, isOpen: false, onDismissed: action }));
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {content && (
        <Sheet
          isOpen={isOpen}
          title={content.title}
          onClose={cancelDialog}
          onDismissed={() => onDismissed?.()}
          contentClassName="gap-0"
        >
          {'actions' in content && content.preview && <MenuPreview {...content.preview} />}
          {'actions' in content ? (
            content.actions.map(
              (action) =>
                action && <MenuRow key={action.label} {...action} onPress={() => selectAction(action.onPress)} />,
            )
          ) : (
            <View className="gap-2.5 px-4">
              <AppText color="muted" className="mb-3">
                {content.message}
              </AppText>
              <Button
                label={content.confirmLabel}
                variant={content.isDestructive ? 'danger' : 'primary'}
                onPress={() => selectAction(content.onConfirm)}
              />
              <Button label={content.cancelLabel ?? t('common.cancel')} variant="secondary" onPress={cancelDialog} />
            </View>
          )}
        </Sheet>
      )}
    </DialogsContext>
  );
}
