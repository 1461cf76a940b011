import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { Heading } from '../../components/Text';
import { useStore } from '../../context/StoreContext';
import {
  type ReminderDraft,
  reminderDraftSchema,
  starterDraft,
  TOO_MANY_ON,
} from '../../domain/reminders';
import { useReminderActions } from '../../hooks/useReminderActions';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { showToast } from '../../services/toast';
import { ReminderFields } from './ReminderFields';
import { RemindersGate } from './RemindersGate';

/** Asks before unsaved changes are left behind. */
function DiscardGuard({ active }: { active: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      destructive
      title="Discard your changes?"
      message="This reminder has changes that are not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}

function ReminderForm({ params }: { params: StackParams['ReminderForm'] }) {
  const navigation = useNavigation();
  const { reminders } = useStore();
  const { save, remove } = useReminderActions();
  const [existing] = useState(() => reminders.get().find(({ id }) => id === params?.id));
  const [id] = useState(() => existing?.id ?? Math.random().toString(36).slice(2));
  const [refused, setRefused] = useState(false);
  const [done, setDone] = useState(false);
  const { control, handleSubmit } = useForm<ReminderDraft>({
    mode: 'onChange',
    resolver: standardSchemaResolver(reminderDraftSchema),
    defaultValues: existing ?? starterDraft(params?.starter),
  });
  const { isDirty } = useFormState({ control });
  const labelInputRef = useRef<TextInput>(null);

  // Leaves only after a render in which the guard has stood down.
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const submit = (on: boolean) =>
    handleSubmit(async (draft) => {
      const tooMany = (await save(id, draft, on)) === 'tooMany';
      setRefused(tooMany);
      setDone(!tooMany);
    })();

  return (
    <Page
      inputRef={labelInputRef}
      footer={<Button label="Save" onPress={() => submit(existing?.enabled ?? true)} />}
    >
      <Heading level={1}>{existing ? 'Edit reminder' : 'New reminder'}</Heading>
      <ReminderFields control={control} labelInputRef={labelInputRef} />
      {existing && (
        <Button
          small
          kind="danger"
          label="Delete reminder"
          onPress={() => {
            remove(id);
            showToast('Reminder deleted', () => save(id, existing, existing.enabled));
            setDone(true);
          }}
        />
      )}
      <DiscardGuard active={isDirty && !done} />
      {refused && (
        <Dialog
          title="Too many are on"
          message={TOO_MANY_ON}
          confirmLabel="Save it switched off"
          cancelLabel="Keep editing"
          onConfirm={() => submit(false)}
          onCancel={() => setRefused(false)}
        />
      )}
    </Page>
  );
}

export function ReminderFormScreen({ route }: StackScreenProps<'ReminderForm'>) {
  return (
    <RemindersGate>
      <ReminderForm params={route.params} />
    </RemindersGate>
  );
}
