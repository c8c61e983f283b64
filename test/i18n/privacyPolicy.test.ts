import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { i18n } from '../../src/i18n/i18n';

function listMarkdownBlocks(language) {
  const { privacy } = i18n.getResourceBundle(language, 'translation').legal;
  return [
    `## ${privacy.title}`,
    ...Object.values(privacy.sections).flatMap(({ title, body }) => [
      `### ${title}`,
      body,
    ]),
  ];
}

test('PRIVACY.md equals the in-app privacy policy in every language', () => {
  const markdown = readFileSync(join(__dirname, '../../PRIVACY.md'), 'utf8');

  expect(markdown.trim().split(/[\r\n]+/)).toEqual([
    '# Ferah',
    ...['en', 'tr', 'de'].flatMap(listMarkdownBlocks),
  ]);
});
