import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../services/api/ApiError';

const REQUIRED_ISSUE_CODES = ['invalid_type', 'invalid_value', 'too_small'];

// Replaces zod's English defaults for rules that have no message of their own.
function getDefaultMessage(issue) {
  return REQUIRED_ISSUE_CODES.includes(issue.code) ? 'form:errors.required' : 'form:errors.invalid';
}

/**
 * React Hook Form for a form that is sent to the API. A failure keeps the input; after a success,
 * the input becomes the form's default values.
 *
 * @param {object} options Also accepts the options of `useForm`.
 * @param {import('zod').ZodType} options.schema
 * @param {(values: object) => Promise<unknown>} options.onSubmit Gets the parsed values.
 * @param {Record<string, string>} [options.fieldNames] The form's name for an API field, where the
 *   two differ.
 * @returns The result of `useForm` with `submit`, `isSubmitting`, `hasUnsavedChanges`, and
 *   `formError`: null or `{ message, code, canRetry }`. `submit()` resolves to whether it succeeded;
 *   `getRunningSubmit()` returns that promise while it is pending, and otherwise null.
 */
export function useApiForm({ schema, onSubmit, fieldNames = {}, ...formOptions }) {
  const { t } = useTranslation('common');
  const resolver = zodResolver(schema, { error: getDefaultMessage });
  const form = useForm({ resolver, ...formOptions });
  const [formError, setFormError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State is not enough: a second tap can arrive before the next render.
  const runningSubmitRef = useRef(null);

  function showApiError(error) {
    const fieldErrors = Object.entries(error.fieldErrors);
    const formMessages = fieldErrors.length === 0 ? [error.message] : [];
    for (const [apiName, message] of fieldErrors) {
      const name = fieldNames[apiName] ?? apiName;
      const isFormField = get(form.getValues(), name) !== undefined;
      if (isFormField) form.setError(name, { type: 'server', message }, { shouldFocus: true });
      else formMessages.push(message);
    }
    if (formMessages.length === 0) return;
    const canRetry = error.isNetworkError || error.status >= 500;
    setFormError({ message: formMessages.join('\n'), code: error.code, canRetry });
  }

  async function sendValues(values) {
    try {
      await onSubmit(values);
      form.reset(form.getValues());
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        setFormError({ message: t('error.message'), code: null, canRetry: true });
        throw error;
      }
      showApiError(error);
      return false;
    }
  }

  async function runSubmit() {
    let hasSucceeded = false;
    setIsSubmitting(true);
    setFormError(null);
    try {
      await form.handleSubmit(async (values) => {
        hasSucceeded = await sendValues(values);
      })();
      return hasSucceeded;
    } finally {
      runningSubmitRef.current = null;
      setIsSubmitting(false);
    }
  }

  function submit() {
    runningSubmitRef.current ??= runSubmit();
    return runningSubmitRef.current;
  }

  return {
    ...form,
    submit,
    getRunningSubmit: () => runningSubmitRef.current,
    isSubmitting,
    hasUnsavedChanges: form.formState.isDirty,
    formError,
  };
}
