// A mock of @dr.pogodin/react-native-fs over a temporary directory. Each call is as strict as on the stricter platform.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';

const containerDirectory = fs.mkdtempSync(`${tmpdir()}/portico-container-`);
afterAll(() => fs.rmSync(containerDirectory, {recursive: true}));

export const CachesDirectoryPath = `${containerDirectory}/Caches`;
export const DocumentDirectoryPath = `${containerDirectory}/Documents`;

export const {appendFile, readdir, readFile, stat} = fs.promises;
export const exists = jest.fn(async path => fs.existsSync(path));
export const mkdir = jest.fn(path => fs.promises.mkdir(path, {recursive: true}));
export const unlink = jest.fn(path => fs.promises.rm(path, {recursive: true}));

export const hash = jest.fn(async (path, algorithm) =>
  createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
);

export const read = jest.fn(async (path, length, position, encoding) => {
  const bytes = fs.readFileSync(path);
  if (position >= bytes.length) {
    throw new Error(`position ${position} is at the end of the file`);
  }
  return bytes.toString(encoding, position, position + length);
});

export async function moveFile(sourcePath, destinationPath) {
  fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
  fs.rmSync(sourcePath);
}
