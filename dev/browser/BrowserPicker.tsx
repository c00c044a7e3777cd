import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { InputButton } from '../../components/Input';
import type { PickerProps } from '../../hooks/useServices';

/** The app's own button, under an invisible date or time input of the browser's. */
export function BrowserPicker({ mode, label, text, value, onChange }: PickerProps): ReactNode {
  return (
    <View>
      <InputButton aria-hidden tabIndex={-1} text={text} isBlank={value === null} />
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={overlay}
      />
    </View>
  );
}

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  colorScheme: 'dark',
  cursor: 'pointer',
};
