// A mock of react-native-fs's native module. Where the platforms differ, it follows the stricter.
import { posix } from 'node:path';

export class MockFileSystem {
  readonly files = new Map<string, Buffer>();
  pickedUris: string[] = [];
  private readonly directories = new Set<string>();

  getConstants(): object {
    return { CachesDirectoryPath: '/App Data/Caches' };
  }

  async pickFile(): Promise<string[]> {
    return this.pickedUris;
  }

  async mkdir(path: string): Promise<void> {
    this.directories.add(path);
  }

  async exists(path: string): Promise<boolean> {
    return this.files.has(path) || this.directories.has(path);
  }

  async stat(path: string): Promise<{ size: number }> {
    if (path.startsWith('content:')) throw new Error(`ENOENT: ${path}`);
    return { size: this.getFile(path).length };
  }

  async read(path: string, length: number, position: number): Promise<string> {
    const end = length === 0 ? undefined : position + length;
    return this.getFile(path).subarray(position, end).toString('base64');
  }

  async writeFile(path: string, base64: string): Promise<void> {
    this.setFile(path, Buffer.from(base64, 'base64'));
  }

  async appendFile(path: string, base64: string): Promise<void> {
    this.setFile(path, Buffer.concat([this.getFile(path), Buffer.from(base64, 'base64')]));
  }

  async copyFile(source: string, destination: string): Promise<void> {
    if (this.files.has(destination)) throw new Error(`EEXIST: ${destination}`);
    this.setFile(destination, this.getFile(source));
  }

  async unlink(path: string): Promise<void> {
    if (!(await this.exists(path))) throw new Error(`ENOENT: ${path}`);
    this.directories.delete(path);
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  private getFile(path: string): Buffer {
    const contents = this.files.get(path);
    if (!contents) throw new Error(`ENOENT: ${path}`);
    return contents;
  }

  private setFile(path: string, contents: Buffer): void {
    if (!this.directories.has(posix.dirname(path))) throw new Error(`ENOENT: ${path}`);
    this.files.set(path, contents);
  }
}
