import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { catchStrayKeys } from '@app/platform/stray-keys';

import { InputBox } from '../SearchField/InputBox';

interface Props {
  onScan: (code: string) => unknown;
  label?: string;
  autoFocus?: boolean;
}

/**
 * Takes a typed code, or one from a scanner that acts as a keyboard. It is
 * uncontrolled, since a scanner types faster than a render can echo.
 */
export function ScanField({
  onScan,
  label = 'Scan or type a waybill',
  autoFocus,
}: Props) {
  const input = useRef<TextInput>(null);
  useEffect(() => catchStrayKeys(input.current), []);
  return (
    <InputBox
      ref={input}
      aria-label={label}
      icon="barcode-scan"
      placeholder={label}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      enterKeyHint="enter"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => {
        const code = nativeEvent.text.trim();
        input.current?.clear();
        if (code) onScan(code);
      }}
    />
  );
}
