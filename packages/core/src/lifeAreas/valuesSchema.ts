import { lifeAreaSchema, type LifeArea } from '../rows/lifeArea';
import { normalizeName } from '../text/names';

export type LifeAreaValues = Pick<LifeArea, 'name' | 'color'>;

/** Creates the schema of a life area's name and colour. No name of `otherLifeAreas` is accepted. */
export function createLifeAreaValuesSchema(otherLifeAreas: { name: string; archived?: boolean }[]) {
  return lifeAreaSchema.pick({ color: true }).extend({
    name: lifeAreaSchema.shape.name.superRefine((name, context) => {
      const duplicate = otherLifeAreas.find(
        (other) => normalizeName(other.name) === normalizeName(name),
      );
      if (!duplicate) return;
      context.addIssue(
        duplicate.archived
          ? `“${duplicate.name}” is archived. Restore it, or choose another name.`
          : `You already have a life area called “${duplicate.name}”.`,
      );
    }),
  });
}
