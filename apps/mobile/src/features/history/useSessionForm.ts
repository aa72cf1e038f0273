import { zodResolver } from '@hookform/resolvers/zod';
import { longTextSchema, ratingSchema } from '@longarc/core/rows/fields';
import {
  createDefaultPeriod,
  findPeriodError,
  getSessionPeriod,
  isSamePeriod,
  type SessionPeriod,
} from '@longarc/core/sessions/pastSessions';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import type { SessionLinks } from '@/data/repositories/sessionLinks';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import type { Clock } from '@/platform/clock';
import { useAddPastSession, useUpdateSession } from '@/queries/sessions';
import { useDependencies } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';
import { pickDirtyValues } from '@/components/forms/pickDirtyValues';

type FormValues = z.output<ReturnType<typeof createFormSchema>>;

/** The form that edits `session`, or adds a past session when it is null. */
export function useSessionForm(session: SessionSummary | null, initialGoalId: string | null) {
  const { clock } = useDependencies();
  const addPastSession = useAddPastSession();
  const updateSession = useUpdateSession({ hasInlineError: true });
  const [defaultValues] = useState(() =>
    session ? getSessionValues(session) : createBlankValues(clock.now(), initialGoalId),
  );
  const form = useForm({
    resolver: zodResolver(createFormSchema(clock, defaultValues.period)),
    mode: 'onChange',
    defaultValues,
  });
  const { dirtyFields, isDirty } = form.formState;
  const closeEditor = useDiscardGuard(isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    const note = values.note.trim() || null;
    if (session) {
      const { links, ...patch } = pickDirtyValues({ ...values, note }, dirtyFields);
      await updateSession.mutateAsync({ id: session.id, ...patch, ...links });
    } else {
      const { period, energy, links } = values;
      await addPastSession.mutateAsync({ period, energy, note, ...links });
    }
    closeEditor();
  });

  return { form, submitForm, closeEditor };
}

function createFormSchema(clock: Clock, initialPeriod: SessionPeriod) {
  return z.object({
    period: z.custom<SessionPeriod>().superRefine((period, context) => {
      // Stored times are not refused, so that a session under a minute can still get a note.
      if (isSamePeriod(period, initialPeriod)) return;
      const message = findPeriodError(period, clock.now());
      if (message) context.addIssue({ code: 'custom', message });
    }),
    links: z.custom<SessionLinks>(),
    energy: ratingSchema.nullable(),
    note: longTextSchema,
  });
}

function getSessionValues(session: SessionSummary): FormValues {
  // A session keeps the goal of a task that is no longer on the device.
  const goalId = session.taskTitle === null ? session.resolvedGoalId : session.goalId;
  return {
    period: getSessionPeriod(session),
    links: { taskId: session.taskId, goalId },
    energy: session.energy,
    note: session.note ?? '',
  };
}

function createBlankValues(now: Date, goalId: string | null): FormValues {
  return {
    period: createDefaultPeriod(now),
    links: { taskId: null, goalId },
    energy: null,
    note: '',
  };
}
