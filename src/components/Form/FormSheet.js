import { Sheet } from '../Common';
import { FormFooter } from './FormFooter';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * A short form in a Sheet, which asks before it discards input. Mount it only while it is open.
 *
 * @param {object} props
 * @param {object} props.form The result of `useApiForm`.
 * @param {'primary' | 'destructive'} [props.submitVariant]
 */
export function FormSheet({ form, title, submitLabel, submitVariant, onClose, children }) {
  const confirmDiscard = useConfirmDiscard();

  async function closeSheet() {
    if (form.isSubmitting) return;
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={closeSheet}
      footer={<FormFooter form={form} submitLabel={submitLabel} submitVariant={submitVariant} />}
    >
      {children}
    </Sheet>
  );
}
