import {createFolderTree, formatFolderPath} from './folderTree';

function createTree(parentsByName) {
  return createFolderTree(Object.entries(parentsByName).map(([name, parentId]) => ({id: name, name, parentId})));
}

test('subfolders are sorted by name, with numbers by value', () => {
  const tree = createTree({Root: null, 'Week 10': 'Root', 'week 2': 'Root', Archive: 'Root'});

  expect(tree.listSubfolders('Root').map(folder => folder.name)).toEqual(['Archive', 'week 2', 'Week 10']);
});

test('a path runs from the root folder down', () => {
  expect(formatFolderPath(createTree({B: 'A', A: 'Root', Root: null}).getPath('B'))).toBe('Root › A › B');
});

test('a path ends when inconsistent pages form a cycle', () => {
  expect(formatFolderPath(createTree({A: 'B', B: 'A'}).getPath('B'))).toBe('A › B');
});
