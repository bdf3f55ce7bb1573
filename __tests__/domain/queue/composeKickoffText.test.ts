import { buildQueueItems } from '../../../dev/scenarios/queueRowBuilders';
import { composeKickoffText } from '../../../src/domain/queue/composeKickoffText';
import { t } from '../../../src/i18n/i18n';

function composeLines(fieldsList) {
  return composeKickoffText(buildQueueItems(fieldsList), t)
    .split('\n')
    .slice(2);
}

function composeHeadings(fieldsList) {
  return composeLines(fieldsList).filter(line => line.startsWith('Project'));
}

test.each([
  [{ project: 'A' }, 'Project: A'],
  [{ project: 'A', repoPath: '~/a' }, 'Project: A (repo: ~/a)'],
  [{ project: 'A', branch: 'main' }, 'Project: A (branch: main)'],
  [{ repoPath: '~/a' }, 'Project: General (repo: ~/a)'],
])('omits the empty parts of the heading for %j', (fields, expected) => {
  expect(composeHeadings([fields])).toEqual([expected]);
});

test('orders groups by their first item, with General last', () => {
  expect(
    composeHeadings([{}, { project: 'B' }, { project: 'A' }, { project: 'B' }]),
  ).toEqual(['Project: B', 'Project: A', 'Project: General']);
});

test('separates two branches of one project', () => {
  expect(
    composeHeadings([
      { project: 'A', branch: 'main' },
      { project: 'A', branch: 'fix' },
    ]),
  ).toEqual(['Project: A (branch: main)', 'Project: A (branch: fix)']);
});

test('indents later lines under the number and leaves blank lines empty', () => {
  expect(composeLines([{ text: 'One\n\n  two' }]).slice(1)).toEqual([
    '1. One',
    '',
    '     two',
  ]);
});

test('indents by four spaces from the tenth item', () => {
  const lines = composeLines(Array(10).fill({ text: 'One\ntwo' }));

  expect(lines.slice(-2)).toEqual(['10. One', '    two']);
});

test('indents once after a CRLF', () => {
  expect(composeLines([{ text: 'One\r\ntwo' }]).slice(1)).toEqual([
    '1. One\r',
    '   two',
  ]);
});

test('keeps interpolation syntax in a project name', () => {
  expect(composeHeadings([{ project: '{{a}} $t(common.save)' }])).toEqual([
    'Project: {{a}} $t(common.save)',
  ]);
});
