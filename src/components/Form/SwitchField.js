import { useController } from 'react-hook-form';

import { Card, SwitchRow } from '../Common';
import { FieldFrame } from './FieldFrame';

/** A SwitchRow in a card, for a boolean form value. */
export function SwitchField({ control, name, label, hint, ...rowProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error}>
      <Card padding="none">
        <SwitchRow
          title={label}
          subtitle={hint}
          value={Boolean(field.value)}
          onValueChange={field.onChange}
          {...rowProps}
        />
      </Card>
    </FieldFrame>
  );
}
