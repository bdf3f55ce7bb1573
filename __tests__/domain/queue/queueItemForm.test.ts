import { buildQueueItems } from '../../../dev/scenarios/queueRowBuilders';
import {
  getKnownProjects,
  suggestProjects,
} from '../../../src/domain/queue/knownProjects';
import {
  getFormValues,
  parseQueueForm,
} from '../../../src/domain/queue/queueItemForm';
import { createTable } from '../../../src/domain/tables/tables';

function parseFields(fields) {
  return parseQueueForm({ ...getFormValues(null), text: 'Idea', ...fields });
}

test('trims each field and stores empty ones as null', () => {
  expect(
    parseFields({ text: ' Fix\n', project: ' A ', branch: ' ' }).content,
  ).toEqual({
    text: 'Fix',
    project: 'A',
    repoPath: null,
    branch: null,
  });
});

test('refuses blank text', () => {
  expect(parseFields({ text: ' \n\u00a0' }).errors).toEqual({
    text: 'required',
  });
});

test.each(['a', '🦇'])('accepts 2,000 × %s and refuses 2,001', character => {
  expect(parseFields({ text: character.repeat(2000) }).ok).toBe(true);
  expect(parseFields({ text: character.repeat(2001) }).errors).toEqual({
    text: 'too_long',
  });
});

test('refuses a branch of 301 characters', () => {
  expect(parseFields({ branch: 'b'.repeat(301) }).errors).toEqual({
    branch: 'too_long',
  });
});

test('joins a project that was pasted with a line break', () => {
  expect(parseFields({ project: 'Docs\r\nsite' }).content.project).toBe(
    'Docs site',
  );
});

test('treats the project "general" as no project', () => {
  expect(parseFields({ project: 'general' }).content.project).toBeNull();
});

describe('project suggestions', () => {
  const knownProjects = getKnownProjects(
    createTable(
      buildQueueItems([
        { project: 'Shop', repoPath: '~/old', branch: 'main' },
        { project: 'Docs' },
        { project: 'Shop', repoPath: '~/shop', branch: 'fix', status: 'sent' },
        { project: 'Deleted', deletedAt: 1 },
        {},
      ]),
    ),
  );
  const shop = { project: 'Shop', repoPath: '~/shop', branch: 'fix' };

  test('have the last repo path and branch, most recent project first', () => {
    expect(knownProjects).toEqual([
      shop,
      { project: 'Docs', repoPath: '', branch: '' },
    ]);
  });

  test('match the typed name in any case', () => {
    expect(
      suggestProjects(knownProjects, {
        ...getFormValues(null),
        project: 'sHo',
      }),
    ).toEqual([shop]);
  });

  test('omit the project that is already filled in', () => {
    expect(suggestProjects(knownProjects, shop)).toEqual([]);
  });
});
