import { z } from 'zod';

import { Button } from '../../src/components/Common';
import { useApiForm } from '../../src/components/Form';
import { renderWithApp } from './renderWithApp';

/** Renders `Field` in a form with a "Save" button. `onSubmit` receives the field's value. */
export async function renderField(Field, { schema, defaultValue, ...fieldProps }) {
  const onSubmit = jest.fn();

  function Form() {
    const { control, submit } = useApiForm({
      schema: z.object({ value: schema }),
      defaultValues: { value: defaultValue },
      onSubmit: ({ value }) => onSubmit(value),
    });
    return (
      <>
        <Field control={control} name="value" {...fieldProps} />
        <Button label="Save" onPress={submit} />
      </>
    );
  }

  return { onSubmit, ...(await renderWithApp(<Form />)) };
}
