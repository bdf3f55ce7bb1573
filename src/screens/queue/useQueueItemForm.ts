import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getChangedFields,
  getFormValues,
  MAX_PROJECT_FIELD_LENGTH,
  MAX_TEXT_LENGTH,
  parseQueueForm,
  type QueueFormField,
  type QueueFormValues,
} from '../../domain/queue/queueItemForm';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import {
  readFormSource,
  saveItem,
  type QueueFormSource,
} from '../../store/queue/queueFormThunks';
import { draftChanged } from '../../store/queue/queueSlice';
import type { SheetProps } from '../../store/ui/sheetRequests';

type FieldProps = {
  label: string;
  value: string;
  error: string | null;
  onChangeText: (value: string) => void;
};

export type QueueItemForm = {
  source: QueueFormSource;
  values: QueueFormValues;
  getFieldProps: (field: QueueFormField) => FieldProps;
  changeValues: (changes: Partial<QueueFormValues>) => void;
  /** Saves the item and returns true, or shows the errors and returns false. */
  submitItem: () => boolean;
  /** Empties the text and keeps the project, for the next item. */
  startNextItem: () => void;
};

/** The state of the add and edit form. Each change goes to its draft. */
export function useQueueItemForm(
  request: SheetProps<'queueItem'>,
): QueueItemForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [source, setSource] = useState(() => dispatch(readFormSource(request)));
  const [values, setValues] = useState(source.initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = parseQueueForm(values);

  function changeValues(changes: Partial<QueueFormValues>): void {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    dispatch(
      draftChanged({
        id: source.draftId,
        itemId: source.original?.id ?? null,
        changes: getChangedFields(getFormValues(source.original), nextValues),
      }),
    );
  }

  function getFieldProps(field: QueueFormField): FieldProps {
    const error = result.ok ? undefined : result.errors[field];
    const limit = field === 'text' ? MAX_TEXT_LENGTH : MAX_PROJECT_FIELD_LENGTH;
    const isErrorShown =
      error !== undefined && (wasSubmitted || error !== 'required');
    return {
      label: t(`queue.form.${field}`),
      value: values[field],
      error: isErrorShown ? t(`queue.form.${error}`, { limit }) : null,
      onChangeText: value => changeValues({ [field]: value }),
    };
  }

  function submitItem(): boolean {
    setWasSubmitted(true);
    if (result.ok) {
      dispatch(saveItem(source, result.content));
    } else {
      haptics.play('warning');
    }
    return result.ok;
  }

  function startNextItem(): void {
    setSource({ ...source, isDraftRestored: false });
    setValues({ ...values, text: '' });
    setWasSubmitted(false);
  }

  return {
    source,
    values,
    getFieldProps,
    changeValues,
    submitItem,
    startNextItem,
  };
}
