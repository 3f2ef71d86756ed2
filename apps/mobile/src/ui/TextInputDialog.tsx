import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { describeError } from './describeError';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface TextInputDialogProps {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  keyboardType?: TextInputProps['keyboardType'];
  /** When it throws, the dialog stays open, keeps the text and shows the error. */
  onSave: (text: string) => void;
  onClose: () => void;
}

export function TextInputDialog({
  label,
  initialText = '',
  keyboardType,
  onSave,
  ...dialogProps
}: TextInputDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleSave(): void {
    try {
      onSave(text);
      dialogProps.onClose();
    } catch (error) {
      setErrorMessage(describeError(error, 'Could not save.'));
    }
  }

  return (
    <Dialog {...dialogProps}>
      <TextField
        autoFocus
        label={label}
        value={text}
        errorMessage={errorMessage}
        keyboardType={keyboardType}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      <ButtonRow>
        <Button label="Cancel" onPress={dialogProps.onClose} />
        <Button label="Save" variant="primary" onPress={handleSave} />
      </ButtonRow>
    </Dialog>
  );
}
