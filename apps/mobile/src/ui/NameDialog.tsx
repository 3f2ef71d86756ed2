import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../storage/normalizeName';
import { TextInputDialog } from './TextInputDialog';
import { UserFacingError } from './UserFacingError';

interface NameDialogProps {
  title: string;
  initialName: string;
  isOptional?: boolean;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Names a footprint, route, waypoint or map region. */
export function NameDialog({
  title,
  initialName,
  isOptional = false,
  onSave,
  onClose,
}: NameDialogProps): ReactElement {
  function saveName(text: string): void {
    const name = text.trim();
    const nameLength = Array.from(name).length;
    if (nameLength === 0 && !isOptional) throw new UserFacingError('Enter a name.');
    if (nameLength > MAX_NAME_LENGTH) {
      throw new UserFacingError(
        `Use at most ${MAX_NAME_LENGTH} characters. This name has ${nameLength}.`,
      );
    }
    onSave(name);
  }

  return (
    <TextInputDialog
      title={title}
      label="Name"
      initialText={initialName}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
