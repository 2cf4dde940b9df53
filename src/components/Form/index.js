export { ChoiceField } from './ChoiceField';
export { DateField } from './DateField';
export { FieldFrame } from './FieldFrame';
export { FormError } from './FormError';
export { FormFooter } from './FormFooter';
export { FormSheet } from './FormSheet';
export { FormSkeleton } from './FormSkeleton';
export { NumberField } from './NumberField';
export { PriceField } from './PriceField';
export { SwitchField } from './SwitchField';
export { TextField } from './TextField';
export { TimeField } from './TimeField';
export { useApiForm } from './useApiForm';
export { useConfirmDiscard } from './useConfirmDiscard';
export { useDiscardGuard } from './useDiscardGuard';
export { useRemovalGuard } from './useRemovalGuard';
export { useSheetForm } from './useSheetForm';
export {
  buildChoiceSchema,
  buildListSchema,
  buildNumberSchema,
  buildPriceSchema,
  buildTextSchema,
} from './fieldSchemas';
