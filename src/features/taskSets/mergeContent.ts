import { type Content, hasSameFields, sortByArea, type Template } from './content';

const findById = (templates: Template[], id: string) =>
  templates.find((template) => template.id === id);

function mergeField<Value, Key extends keyof Value>(
  key: Key,
  base: Value,
  local: Value,
  remote: Value,
): Value[Key] {
  return local[key] === base[key] ? remote[key] : local[key];
}

/** An argument is undefined where that version lacks the template. Returns undefined for a removal. */
function mergeTemplate(base?: Template, local?: Template, remote?: Template): Template | undefined {
  if (!base) return local ?? remote;
  if (!local) return undefined;
  if (!remote) return hasSameFields(base, local) ? undefined : local;
  return {
    id: base.id,
    area: mergeField('area', base, local, remote),
    title: mergeField('title', base, local, remote),
    instructions: mergeField('instructions', base, local, remote),
    photoRequired: mergeField('photoRequired', base, local, remote),
  };
}

/**
 * Gives each local addition the id of the remote addition with the same area and title. This
 * happens when the remote version is the user's own save, whose reply was lost.
 */
function adoptRemoteIds(base: Template[], local: Template[], remote: Template[]): Template[] {
  const unmatched = new Set(remote.filter(({ id }) => !findById(base, id)));
  return local.map((template) => {
    if (findById(base, template.id)) return template;
    const match = [...unmatched].find(
      ({ area, title }) => area === template.area && title === template.title,
    );
    if (!match) return template;
    unmatched.delete(match);
    return { ...template, id: match.id };
  });
}

function isReordered(base: Template[], local: Template[]): boolean {
  const getSharedIds = (templates: Template[], others: Template[]) =>
    templates.flatMap(({ id }) => (findById(others, id) ? [id] : [])).join();
  return getSharedIds(base, local) !== getSharedIds(local, base);
}

/** A three-way merge of two edits of `base`. Where both changed the same field, `local` wins. */
export function mergeContent(base: Content, local: Content, remote: Content): Content {
  const localTemplates = adoptRemoteIds(base.templates, local.templates, remote.templates);
  const orderedTemplates = isReordered(base.templates, localTemplates)
    ? [...localTemplates, ...remote.templates]
    : [...remote.templates, ...localTemplates];
  const ids = [...new Set(orderedTemplates.map(({ id }) => id))];
  const templates = ids.flatMap(
    (id) =>
      mergeTemplate(
        findById(base.templates, id),
        findById(localTemplates, id),
        findById(remote.templates, id),
      ) ?? [],
  );
  return { name: mergeField('name', base, local, remote), templates: sortByArea(templates) };
}
