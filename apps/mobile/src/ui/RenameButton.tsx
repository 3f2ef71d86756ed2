import { useState, type ComponentProps, type ReactElement } from 'react';

import { IconButton } from './IconButton';
import { NameDialog } from './NameDialog';

type RenameButtonProps = Omit<ComponentProps<typeof NameDialog>, 'onClose'>;

/** The header button that opens a `NameDialog`. */
export function RenameButton(dialogProps: RenameButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" label="Rename" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <NameDialog {...dialogProps} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
