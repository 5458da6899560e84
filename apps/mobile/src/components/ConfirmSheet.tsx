import type { ReactElement } from 'react';

import { Confirmation, type ConfirmationProps } from './Confirmation';
import { Sheet } from './Sheet';

export function ConfirmSheet({
  title,
  ...confirmationProps
}: ConfirmationProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={confirmationProps.onCancel}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
