import type { ComponentProps, ReactElement } from 'react';

import { Field } from '@/components/forms/Field';
import { SegmentedControl } from '@/components/SegmentedControl';

export function SegmentedField<Value extends string | number>({
  hint,
  ...controlProps
}: ComponentProps<typeof SegmentedControl<Value>> & { hint?: string }): ReactElement {
  return (
    <Field label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </Field>
  );
}
