import { taskSchema, type Task } from '@longarc/core/rows/task';
import { z } from 'zod';

const { shape } = taskSchema;

/** The route parameters that prefill `/task/new`. An invalid one is ignored. */
export const newTaskParamsSchema = z.object({
  title: z.string().catch(''),
  goalId: shape.goalId.catch(null),
  projectId: shape.projectId.catch(null),
  assigneeId: shape.assigneeId.catch(null),
  lifeAreaId: shape.lifeAreaId.catch(null),
  plannedDate: shape.plannedDate.catch(null),
  dueDate: shape.dueDate.catch(null),
  estimateMin: z.coerce.number().pipe(shape.estimateMin.unwrap().unwrap()).nullable().catch(null),
  tags: z
    .string()
    .transform((text) => text.split(','))
    .pipe(shape.tags.unwrap())
    .catch([]),
});

/** Converts `values` to the parameters that `newTaskParamsSchema` parses. */
export function toNewTaskParams(
  values: Partial<Pick<Task, keyof typeof newTaskParamsSchema.shape>>,
): Record<string, string> {
  const entries = Object.entries(values).map(([name, value]) => [name, String(value ?? '')]);
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}
