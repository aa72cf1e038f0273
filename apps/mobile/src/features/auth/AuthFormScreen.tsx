import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';

interface AuthFormScreenProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  title: string;
  description: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: () => unknown;
  /** An `AuthLink`, shown under the button. */
  link?: ReactNode;
  children: ReactNode;
}

/** A form that is sent to the server. Its button and the server's refusal stay above the keyboard. */
export function AuthFormScreen<Values extends FieldValues, Output>({
  control,
  title,
  description,
  submitLabel,
  isDestructive,
  onSubmit,
  link,
  children,
}: AuthFormScreenProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control });
  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <>
          <FormError control={control} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={submitLabel}
            isBusy={isSubmitting}
            onPress={onSubmit}
          />
          {link}
        </>
      }
    >
      <PageTitle title={title} description={description} />
      {children}
    </ScrollScreen>
  );
}
