import type { FileSystem } from '../../../platform/files/FileSystem';
import { readFile } from '../../../platform/files/readFile';
import { writeFileAtomically } from '../../../platform/files/writeFileAtomically';
import { expandUrlTemplate, type MapResource, type ResourceUrlTemplates } from './MapResource';

/** Marks a tile that the provider lacks. MapLibre renders a missing file, but not an empty image. */
const ABSENT_MARKER_SUFFIX = '.absent';

/** The files of all regions in one tree, which MapLibre reads through `file://` templates. */
export class TileDirectory {
  readonly urlTemplates: ResourceUrlTemplates;
  private readonly uri: string;

  constructor(private readonly fileSystem: FileSystem) {
    this.uri = `${fileSystem.dataDirectoryUri}/maps`;
    this.urlTemplates = {
      vector: `${this.uri}/vector/{z}/{x}/{y}.pbf`,
      elevation: `${this.uri}/elevation/{z}/{x}/{y}.webp`,
      contour: `${this.uri}/contour/{z}/{x}/{y}.pbf`,
      glyphs: `${this.uri}/glyphs/{fontstack}/{range}.pbf`,
    };
  }

  /** True once the resource has been written or marked as absent. */
  hasResource(resource: MapResource): boolean {
    const uri = this.getUri(resource);
    return this.fileSystem.exists(uri) || this.fileSystem.exists(uri + ABSENT_MARKER_SUFFIX);
  }

  readResource(resource: MapResource): Uint8Array | null {
    const uri = this.getUri(resource);
    return this.fileSystem.exists(uri) ? readFile(this.fileSystem, uri) : null;
  }

  getSizeBytes(resource: MapResource): number {
    const uri = this.getUri(resource);
    if (!this.fileSystem.exists(uri)) return 0;
    const handle = this.fileSystem.openForReading(uri);
    handle.close();
    return handle.sizeBytes;
  }

  /** Null `content` marks the resource as absent, so that it is not requested again. */
  writeResource(resource: MapResource, content: Uint8Array | null): void {
    const uri = this.getUri(resource) + (content ? '' : ABSENT_MARKER_SUFFIX);
    writeFileAtomically(this.fileSystem, uri, content ?? new Uint8Array());
  }

  deleteResource(resource: MapResource): void {
    const uri = this.getUri(resource);
    this.fileSystem.deleteEntry(uri);
    this.fileSystem.deleteEntry(uri + ABSENT_MARKER_SUFFIX);
    const parentUri = uri.slice(0, uri.lastIndexOf('/'));
    if (this.fileSystem.listDirectory(parentUri).length === 0) {
      this.fileSystem.deleteEntry(parentUri);
    }
  }

  deleteAllResources(): void {
    this.fileSystem.deleteEntry(this.uri);
  }

  private getUri(resource: MapResource): string {
    return expandUrlTemplate(this.urlTemplates[resource.kind], resource);
  }
}
