import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { createId } from '@/lib/create-id';

import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';
import { useUnsavedInput } from './use-unsaved-input';

interface StoredForm {
  changes: FieldValues;
  newRecordId: string;
}

export interface UnsavedForm {
  /** Keeps the fields that the user changed, so that a teammate's edit of another one survives. */
  pickChanges: <Fields extends FieldValues>(output: Fields) => Partial<Fields>;
  /** Restored values keep their id until edited, so a create that was already sent is a replay. */
  getNewRecordId: () => string;
  /** Deletes the stored values and lets the screen close. Call it after a save, before navigating. */
  finishEditing: () => void;
}

function isSameValue(left: unknown, right: unknown): boolean {
  return typeof left === 'object' ? JSON.stringify(left) === JSON.stringify(right) : left === right;
}

function findChanges(values: FieldValues, defaultValues: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isSameValue(value, defaultValues[field])),
  );
}

function hasSameFields(left: FieldValues, right: FieldValues): boolean {
  return Object.keys({ ...left, ...right }).every((field) =>
    isSameValue(left[field], right[field]),
  );
}

/**
 * Stores the fields of `form` that differ from its default values, restores them when the form
 * opens again, and asks before the screen closes with any.
 */
export function useUnsavedForm<Values extends FieldValues, Output>(
  name: string,
  { formState, getValues, setValue, subscribe }: UseFormReturn<Values, unknown, Output>,
): UnsavedForm {
  const input = useUnsavedInput<StoredForm>(name);
  const [restoredForm] = useState(input.get);
  const [generatedId] = useState(createId);
  const isFinished = useRef(false);

  const getRecordId = useCallback(
    (changes: FieldValues) =>
      restoredForm && hasSameFields(changes, restoredForm.changes)
        ? restoredForm.newRecordId
        : generatedId,
    [restoredForm, generatedId],
  );

  useEffect(() => {
    for (const [field, value] of Object.entries(input.get()?.changes ?? {})) {
      setValue(field as FieldPath<Values>, value as Values[string], { shouldDirty: true });
    }
  }, [input, setValue]);

  useEffect(() => {
    function storeChanges(values: FieldValues, defaultValues?: FieldValues): void {
      if (isFinished.current) return;
      const changes = findChanges(values, defaultValues);
      if (Object.keys(changes).length === 0) input.delete();
      else input.set({ changes, newRecordId: getRecordId(changes) });
    }
    // Drops a restored value that the record already has, so that it cannot undo a later edit.
    storeChanges(getValues(), formState.defaultValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => storeChanges(values, defaultValues),
    });
  }, [input, getValues, subscribe, getRecordId, formState.defaultValues]);

  function deleteInput(): void {
    isFinished.current = true;
    input.delete();
  }

  const allowLeaving = useUnsavedChangesGuard(formState.isDirty, deleteInput);
  const getChanges = () => findChanges(getValues(), formState.defaultValues);

  return {
    pickChanges<Fields extends FieldValues>(output: Fields) {
      const changes = getChanges();
      const entries = Object.entries(output).filter(([field]) => field in changes);
      return Object.fromEntries(entries) as Partial<Fields>;
    },
    getNewRecordId: () => getRecordId(getChanges()),
    finishEditing() {
      deleteInput();
      allowLeaving();
    },
  };
}
