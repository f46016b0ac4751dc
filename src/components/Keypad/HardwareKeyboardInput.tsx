import type {ReactElement, Ref} from 'react';
import {TextInput} from 'react-native';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface HardwareKeyboardInputProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onEnter: () => void;
  onEscape: () => void;
  ref: Ref<TextInput>;
}

/** An invisible text input that receives a hardware keyboard's keys without opening the on-screen keyboard. */
export function HardwareKeyboardInput({
  label,
  value,
  onChange,
  onEnter,
  onEscape,
  ref,
}: HardwareKeyboardInputProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      value={value}
      autoFocus
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      inputMode="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={onChange}
      onSubmitEditing={() => onEnter()}
      onKeyPress={({nativeEvent}) => {
        if (nativeEvent.key === 'Escape') {
          onEscape();
        }
      }}
      style={styles.hiddenInput}
    />
  );
}
