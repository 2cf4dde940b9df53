import { useController } from 'react-hook-form';

export function useServiceSelection(form) {
  const { field, fieldState } = useController({ control: form.control, name: 'serviceIds' });
  const serviceIds = field.value;

  function toggleService({ id }) {
    const isSelected = serviceIds.includes(id);
    field.onChange(isSelected ? serviceIds.filter((each) => each !== id) : [...serviceIds, id]);
    // An invalid hint of a removed service would block the form with no visible error.
    if (isSelected) form.setValue(`priceHints.${id}`, '', { shouldValidate: true });
  }

  return { serviceIds, toggleService, error: fieldState.error, fieldRef: field.ref };
}
