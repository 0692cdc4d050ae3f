import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {fileTypeFromBuffer, fileTypeFromStream} from 'file-type';
import {ApiError} from '../../http/ApiError.ts';
import type {FileReference, FileStorage} from '../../storage/fileStorage.ts';
import {getExtension} from './names.ts';

const EXECUTABLE_EXTENSIONS = new Set(
  `aab apk app appimage appx bash bat chm class cmd com command cpl deb dex dll dmg dylib elf exe gadget hta ipa jar jse
  lnk msc msi msix msp pif pkg ps1 psm1 reg rpm run scr sh so sys vbe vbs wsf wsh zsh`.split(/\s+/),
);

// Values of file-type's `ext`. Its `exe` is absent because it also matches text that starts with "MZ".
const EXECUTABLE_FILE_TYPES = new Set(['apk', 'class', 'deb', 'elf', 'jar', 'lnk', 'macho', 'rpm']);

const MSI_CLASS_ID = Buffer.from('84100c0000000000c000000000000046', 'hex');
const HEADER_SIZE_BYTES = 64;
const SAMPLE_SIZE_BYTES = 4100;

type ByteReader = (offset: number, byteCount: number) => Promise<Buffer>;

async function isPortableExecutable(header: Buffer, readBytes: ByteReader): Promise<boolean> {
  const signatureOffset = header.readUInt32LE(0x3c);
  return (await readBytes(signatureOffset, 4)).toString('latin1') === 'PE\0\0';
}

/** An MSI is a compound file, like DOC and XLS. The class id of its root entry tells them apart. */
async function isWindowsInstaller(header: Buffer, readBytes: ByteReader): Promise<boolean> {
  const sectorSizeBytes = 2 ** header.readUInt16LE(0x1e);
  const rootEntryOffset = (header.readUInt32LE(0x30) + 1) * sectorSizeBytes;
  return MSI_CLASS_ID.equals(await readBytes(rootEntryOffset + 0x50, MSI_CLASS_ID.length));
}

/** A ZIP archive is identified by its entries, which may be anywhere. Every other format shows in `sample`. */
async function detectFileType(fileStorage: FileStorage, file: FileReference, sample: Buffer): Promise<string> {
  const archive = sample.toString('latin1', 0, 2) === 'PK' ? fileStorage.readFile(file) : undefined;
  const detection = archive ? fileTypeFromStream(Readable.toWeb(archive)) : fileTypeFromBuffer(sample);
  // file-type rejects on a damaged file, which is then of unknown type.
  const fileType = await detection.catch(() => undefined);
  archive?.destroy();
  return fileType?.ext ?? '';
}

async function hasExecutableContent(fileStorage: FileStorage, file: FileReference): Promise<boolean> {
  const readBytes: ByteReader = async (offset, byteCount) =>
    offset + byteCount <= file.sizeBytes
      ? buffer(fileStorage.readFile(file, {start: offset, end: offset + byteCount - 1}))
      : Buffer.alloc(0);

  const sample = await readBytes(0, Math.min(SAMPLE_SIZE_BYTES, file.sizeBytes));
  const header = sample.subarray(0, HEADER_SIZE_BYTES);
  const fileType = await detectFileType(fileStorage, file, sample);
  if (fileType === 'exe' && header.length === HEADER_SIZE_BYTES) {
    return header.includes(0) || isPortableExecutable(header, readBytes);
  }
  if (fileType === 'cfb' && header.length === HEADER_SIZE_BYTES) {
    return isWindowsInstaller(header, readBytes);
  }
  return EXECUTABLE_FILE_TYPES.has(fileType) || /^#! ?\//.test(header.toString('latin1'));
}

export function assertNameNotExecutable(name: string): void {
  const extension = getExtension(name);
  if (EXECUTABLE_EXTENSIONS.has(extension)) {
    throw new ApiError('executable_refused', `extension ".${extension}" is that of an executable`);
  }
}

export async function assertContentNotExecutable(fileStorage: FileStorage, file: FileReference): Promise<void> {
  if (await hasExecutableContent(fileStorage, file)) {
    throw new ApiError('executable_refused', 'file content is that of an executable');
  }
}
