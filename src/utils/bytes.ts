export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], digits => parseInt(digits, 16));
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1024) {
    return `${sizeBytes} B`;
  }
  if (sizeBytes < 1000 * 1024) {
    return `${Math.round(sizeBytes / 1024)} KB`;
  }
  if (sizeBytes < 1000 * 1024 ** 2) {
    return `${(sizeBytes / 1024 ** 2).toFixed(1)} MB`;
  }
  return `${(sizeBytes / 1024 ** 3).toFixed(1)} GB`;
}
