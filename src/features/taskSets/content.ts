import type { Area, TaskSet } from '@/api';
import { maxLengths } from '@/components/form/rules';
import { areas } from '@/components/ui/areas';
import { i18n } from '@/i18n';

export const maxTemplateCount = 200;

export interface Template {
  /** The server's id, or a local one for a template that is not saved yet. */
  id: string;
  area: Area;
  title: string;
  instructions: string;
  photoRequired: boolean;
}

/** The editable part of a task set. `templates` are grouped by area, in checklist order. */
export interface Content {
  name: string;
  templates: Template[];
}

export const emptyContent: Content = { name: '', templates: [] };

export function sortByArea(templates: readonly Template[]): Template[] {
  return areas.flatMap((area) => templates.filter((template) => template.area === area));
}

export function getContent({ name, templates }: TaskSet): Content {
  return {
    name,
    templates: sortByArea(
      templates.map(({ id, area, title, instructions, photoRequired }) => ({
        id,
        area,
        title,
        instructions,
        photoRequired,
      })),
    ),
  };
}

/** Returns "name (copy)", with `name` cut so that the result fits the length limit. */
export function getCopyName(name: string): string {
  const suffix = ` ${i18n.t('taskSets:editor.copySuffix')}`;
  const codePoints = Array.from(name).slice(0, maxLengths.title - suffix.length);
  return codePoints.join('').trim() + suffix;
}

export function hasSameFields(first: Template, second?: Template): boolean {
  return (
    first.area === second?.area &&
    first.title === second.title &&
    first.instructions === second.instructions &&
    first.photoRequired === second.photoRequired
  );
}

/** Compares what the user sees, and so ignores template ids. */
export function isSameContent(first: Content, second: Content): boolean {
  return (
    first.name === second.name &&
    first.templates.length === second.templates.length &&
    first.templates.every((template, index) => hasSameFields(template, second.templates[index]))
  );
}

/** Replaces the template with the same id and area. Any other goes to the end of its area. */
export function upsertTemplate(templates: readonly Template[], template: Template): Template[] {
  const isReplaced = ({ id, area }: Template) => id === template.id && area === template.area;
  return templates.some(isReplaced)
    ? templates.map((existing) => (isReplaced(existing) ? template : existing))
    : sortByArea([...templates.filter(({ id }) => id !== template.id), template]);
}

/** Moves a template by `offset` positions. A move that would leave its area changes nothing. */
export function moveTemplate(templates: Template[], id: string, offset: number): Template[] {
  const index = templates.findIndex((template) => template.id === id);
  const moved = templates[index];
  if (!moved || templates[index + offset]?.area !== moved.area) return templates;
  const reordered = templates.filter((template) => template.id !== id);
  reordered.splice(index + offset, 0, moved);
  return reordered;
}
