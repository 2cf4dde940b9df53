import { ServicePicker } from '../../../components/Catalog/ServicePicker';
import { FieldFrame } from '../../../components/Form';
import { useServiceSelection } from './useServiceSelection';

export function ServiceChoiceFields({ form }) {
  const { serviceIds, toggleService, error, fieldRef } = useServiceSelection(form);

  return (
    <>
      {error && <FieldFrame ref={fieldRef} error={error} />}
      <ServicePicker isMultiple selectedIds={serviceIds} onSelect={toggleService} />
    </>
  );
}
