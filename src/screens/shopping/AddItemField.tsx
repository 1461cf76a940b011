import Plus from 'lucide-react-native/icons/plus';
import { type RefObject, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { FieldError, TextField } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { space } from '../../constants/layout';
import { useStore } from '../../context/StoreContext';
import { refusalOf, withOwnItem } from '../../domain/shopping/ownItems';
import { tidy } from '../../domain/words';

export function AddItemField({ input }: { input: RefObject<TextInput | null> }) {
  const { ownItems } = useStore();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const isBlank = tidy(text) === '';

  // Android's Back hides the keyboard without blurring, and the list scrolls to a focused input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => input.current?.blur());
    return () => subscription.remove();
  }, [input]);

  function addItem() {
    const reason = refusalOf(ownItems.get(), text);
    setRefusal(reason);
    input.current?.focus();
    if (reason) return;
    ownItems.update((items) => withOwnItem(items, text));
    setText('');
  }

  return (
    <View style={refusal ? styles.refused : styles.field}>
      <TextField
        ref={input}
        bare
        label="Add an item"
        placeholder="Add an item"
        value={text}
        enterKeyHint="done"
        // Keeps the keyboard open for the next item. Browsers know only the older of the two props.
        submitBehavior="submit"
        blurOnSubmit={false}
        before={<Icon glyph={Plus} size={26} />}
        after={!isBlank && <TextLink label="Add" face="bold" onPress={addItem} />}
        onChangeText={(typed) => {
          setText(typed);
          setRefusal(undefined);
        }}
        onSubmitEditing={isBlank ? Keyboard.dismiss : addItem}
      />
      <FieldError message={refusal} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: space.xxs },
  refused: { paddingTop: space.xxs, paddingBottom: space.s },
});
