import { buildTemplate } from '@/test/taskSetFactories';

import { getCopyName, moveTemplate, type Template, upsertTemplate } from './content';
import { mergeContent } from './mergeContent';

const mop = buildTemplate('Mop');
const wipe = buildTemplate('Wipe');
const dust = buildTemplate('Dust');
const restock = buildTemplate('Restock', { area: 'pantry' });

function mergeTemplates(base: Template[], local: Template[], remote: Template[]) {
  const toContent = (templates: Template[]) => ({ name: 'Round', templates });
  return mergeContent(toContent(base), toContent(local), toContent(remote)).templates;
}

describe('mergeContent', () => {
  it('keeps the additions of both sides', () => {
    expect(mergeTemplates([mop], [mop, wipe], [mop, dust])).toEqual([mop, dust, wipe]);
  });

  it('keeps the removals of both sides', () => {
    expect(mergeTemplates([mop, wipe, dust], [wipe, dust], [mop, dust])).toEqual([dust]);
  });

  it('combines edits to different fields of one template', () => {
    expect(
      mergeTemplates([mop], [{ ...mop, title: 'Scrub' }], [{ ...mop, photoRequired: true }]),
    ).toEqual([{ ...mop, title: 'Scrub', photoRequired: true }]);
  });

  it('prefers the local value of a field that both sides changed', () => {
    const local = { ...mop, title: 'Scrub' };
    expect(mergeTemplates([mop], [local], [{ ...mop, title: 'Sweep' }])).toEqual([local]);
  });

  it('keeps a locally edited template that the other side removed', () => {
    const local = { ...mop, title: 'Scrub' };
    expect(mergeTemplates([mop], [local], [])).toEqual([local]);
  });

  it('takes the order of the side that reordered', () => {
    expect(mergeTemplates([mop, wipe], [wipe, mop], [mop, wipe])).toEqual([wipe, mop]);
    expect(mergeTemplates([mop, wipe], [mop, wipe], [wipe, mop])).toEqual([wipe, mop]);
  });

  it('does not duplicate an addition that an unacknowledged save stored', () => {
    const stored = { ...wipe, id: 'server-id' };
    expect(mergeTemplates([mop], [mop, wipe], [mop, stored])).toEqual([mop, stored]);
  });
});

it('does not move a template out of its area', () => {
  expect(moveTemplate([mop, restock], mop.id, 1)).toEqual([mop, restock]);
});

it('puts a template whose area changed at the end of that area', () => {
  const moved = { ...mop, area: 'pantry' } as const;
  expect(upsertTemplate([mop, wipe, restock], moved)).toEqual([wipe, restock, moved]);
});

it('cuts a copy name to 80 code points', () => {
  expect(getCopyName('🧹'.repeat(80))).toBe(`${'🧹'.repeat(73)} (copy)`);
});
