// The part of expo-file-system that src/platform uses, on a map from URI to content.

export const mockDisk = new Map<string, string | null>();
export const Paths = { document: 'documents', cache: 'cache' };
export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export class Directory {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return mockDisk.has(this.uri);
  }

  create() {
    mockDisk.set(this.uri, null);
  }

  delete() {
    if (!this.exists) throw new Error(`path does not exist (uri=${this.uri})`);
    for (const uri of mockDisk.keys())
      if (`${uri}/`.startsWith(`${this.uri}/`)) mockDisk.delete(uri);
  }
}

export class File extends Directory {
  get name() {
    return this.uri.split('/').at(-1);
  }

  get size() {
    return mockDisk.get(this.uri).length;
  }

  write(content: string) {
    mockDisk.set(this.uri, content);
  }

  open() {
    const { uri } = this;
    return {
      offset: 0,
      readBytes(length: number) {
        return Buffer.from(mockDisk.get(uri)).subarray(this.offset, this.offset + length);
      },
      writeBytes(bytes: Uint8Array) {
        const content = Buffer.from(mockDisk.get(uri));
        content.set(bytes, this.offset);
        mockDisk.set(uri, content.toString());
      },
      close() {},
    };
  }

  async copy(destination: File) {
    destination.write(mockDisk.get(this.uri));
  }
}
