import { useController } from 'react-hook-form';

import { Card, SwitchRow } from '../Common';
import { FieldFrame } from './FieldFrame';

/** A SwitchRow in a card, for a boolean form value. */
export function SwitchField({ control, name, label, hint, ...rowProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} error={fieldState.error}>
      <Card padding="none">
        <SwitchRow
          title={label}
          subtitle={hint}
          value={Boolean(value)}
          onValueChange={onChange}
          {...rowProps}
        />
      </Card>
    </FieldFrame>
  );
}
