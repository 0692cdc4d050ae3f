import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {assertNameNotExecutable} from '../documents/executables.ts';
import {PREVIEW_FORMATS, PREVIEW_KIND_BY_CATEGORY} from './formats.ts';

const extensions = PREVIEW_FORMATS.flatMap(format => format.extensions);

test('at least 60 distinct formats have a preview', () => {
  expect(new Set(PREVIEW_FORMATS.map(format => format.name)).size).toBeGreaterThanOrEqual(60);
});

test('no extension belongs to two formats', () => {
  expect(extensions).toEqual([...new Set(extensions)]);
});

test('no listed extension is refused as an executable', () => {
  expect(() => extensions.forEach(extension => assertNameNotExecutable(`file.${extension}`))).not.toThrow();
});

test('docs/formats.md lists the same formats', async () => {
  const page = await readFile(new URL('../../../../docs/formats.md', import.meta.url), 'utf8');

  const rows = [...page.matchAll(/^\| (.+?) +\| (`\..+?) +\| (\w+) +\|$/gm)];

  expect(rows.map(([, name, extensionList, viewer]) => [name, extensionList, viewer.toLowerCase()])).toEqual(
    PREVIEW_FORMATS.map(format => [
      format.name,
      format.extensions.map(extension => `\`.${extension}\``).join(', '),
      PREVIEW_KIND_BY_CATEGORY[format.category],
    ]),
  );
  expect(page).toContain(`${PREVIEW_FORMATS.length} formats`);
});
