import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStore } from 'react-redux';

import { formDraftChanged, formDraftDeleted, selectFormDraft } from '@/store/formDrafts';
import type { RootState } from '@/store/rootReducer';

function pickChangedFields(values: FieldValues, defaultValues: FieldValues = {}): FieldValues {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  // react-hook-form mutates its values, and Redux freezes the objects that it stores.
  return JSON.parse(JSON.stringify(Object.fromEntries(changedEntries)));
}

/**
 * Persists the changed fields of `form` under `draftKey`, and restores them after a restart or a forced sign-out.
 * Call `deleteDraft` when the user saves or discards the changes.
 */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  form: UseFormReturn<Values>,
): { isRestored: boolean; deleteDraft: () => void } {
  const store = useStore<RootState>();
  // A stored field equals its default value if a save lost only its response.
  const [restoredDraft] = useState(() =>
    pickChangedFields(selectFormDraft(store.getState(), draftKey) ?? {}, form.formState.defaultValues),
  );
  const isRestored = Object.keys(restoredDraft).length > 0;
  const { reset, subscribe } = form;

  useEffect(() => {
    store.dispatch(formDraftChanged({ draftKey, draft: restoredDraft }));
    if (!isRestored) return;
    reset((values) => ({ ...values, ...restoredDraft }), { keepDefaultValues: true, keepFieldsRef: true });
  }, [draftKey, isRestored, reset, restoredDraft, store]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, defaultValues }) =>
          store.dispatch(formDraftChanged({ draftKey, draft: pickChangedFields(values, defaultValues) })),
      }),
    [draftKey, store, subscribe],
  );

  return { isRestored, deleteDraft: () => store.dispatch(formDraftDeleted(draftKey)) };
}
