import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorCode, type ErrorCode } from '../common/errors';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { assertOnline } from '../stores/connection';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

type TextValues = Record<string, string>;

interface ServerFormOptions<Values extends TextValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Receives the values as `schema` normalised them. */
  sendValues: (values: Values) => Promise<void>;
  /** The field under which each refusal is shown. Other failures become `formError`. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Values>>>;
}

export interface ServerForm<Values extends TextValues> {
  form: UseFormReturn<Values, unknown, Values>;
  submitForm: () => void;
  isSubmitting: boolean;
  formError: string | null;
}

/** A form of text fields that is validated on the phone and then sent to the server. */
export function useServerForm<Values extends TextValues>(
  options: ServerFormOptions<Values>,
): ServerForm<Values> {
  const { schema, defaultValues, sendValues, fieldsByErrorCode = {} } = options;
  const services = useServices();
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });

  const sendValidValues = async (values: Values): Promise<void> => {
    try {
      assertOnline(services);
      await sendValues(values);
    } catch (error) {
      const errorCode = getErrorCode(error);
      const fieldName = fieldsByErrorCode[errorCode];
      if (!fieldName) throw error;
      form.setError(fieldName, { message: ERROR_MESSAGES[errorCode] });
      services.haptics.playEffect('error');
    }
  };
  const submission = useAsyncAction(
    () => form.handleSubmit(sendValidValues, () => services.haptics.playEffect('error'))(),
    'inline',
  );

  return {
    form,
    submitForm: () => submission.runAction(),
    isSubmitting: submission.isRunning,
    formError: submission.errorMessage,
  };
}
