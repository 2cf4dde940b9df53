import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { InputFrame, Text } from '../Common';
import { FieldFrame } from './FieldFrame';

/** The shared part of DateField and TimeField: a value that opens the platform's picker. */
export function PickerField({
  icon,
  text,
  placeholder,
  pickerProps,
  onPick,
  'aria-label': accessibleName,
  ...frameProps
}) {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const displayedText = text || placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onPick(date);
  }

  return (
    <>
      <FieldFrame {...frameProps}>
        <InputFrame
          aria-label={`${accessibleName ?? frameProps.label}: ${displayedText}`}
          icon={icon}
          isFocused={isOpen}
          hasError={Boolean(frameProps.error)}
          onPress={openPicker}
        >
          <Text color={text ? 'text' : 'placeholder'} grow>
            {displayedText}
          </Text>
        </InputFrame>
      </FieldFrame>
      {isOpen && (
        <DatePicker {...pickerProps} onConfirm={confirmDate} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
