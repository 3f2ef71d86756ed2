import { decodeXML } from 'entities/decode';

import type { GpxContent, GpxPath } from './GpxContent';
import type { GpxPoint } from './GpxDocument';
import { GpxReadError } from './GpxReadError';
import { parseAltitude, parseCoordinate, parseTime } from './parseValues';

/** Real files, extensions included, are about 8 elements deep. */
const MAX_ELEMENT_DEPTH = 64;
/** Longer `name`, `ele` and `time` text is cut. */
const MAX_VALUE_LENGTH = 100_000;

type GetAttributes = () => Record<string, string>;

/** An open element, and the object that receives its content. */
type OpenElement =
  | { kind: 'document' | 'gpx' | 'metadata' | 'ignored' }
  | { kind: 'trk'; path: GpxPath }
  | { kind: 'rte'; path: GpxPath; points: GpxPoint[] }
  | { kind: 'trkseg'; points: GpxPoint[] }
  | { kind: 'wpt'; point: GpxPoint & Named }
  | { kind: 'pathPoint' | 'ele' | 'time'; point: GpxPoint }
  | { kind: 'name'; owner: Named };

interface Named {
  name: string | null;
}

const DOCUMENT: OpenElement = { kind: 'document' };
const IGNORED_ELEMENT: OpenElement = { kind: 'ignored' };

/**
 * Collects GPX 1.0 and 1.1 content from XML parser events. Elements are recognized by their local
 * name and their parent, because real files often have a missing or misspelled namespace.
 */
export class GpxContentBuilder {
  readonly content: GpxContent = { name: null, tracks: [], routes: [], waypoints: [] };
  elementCount = 0;

  private readonly ancestors: OpenElement[] = [];
  private element: OpenElement = DOCUMENT;
  private isValueElement = false;
  private text = '';

  openElement(qualifiedName: string, getAttributes: GetAttributes): void {
    if (this.ancestors.length >= MAX_ELEMENT_DEPTH) {
      throw new GpxReadError('tooDeep', `element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    const localName = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const child = this.createChild(this.element, localName, getAttributes);
    this.ancestors.push(this.element);
    this.element = child;
    this.elementCount += 1;
    this.isValueElement = child.kind === 'ele' || child.kind === 'time' || child.kind === 'name';
    if (this.isValueElement) this.text = '';
  }

  /** Decodes character references and XML's five predefined entities, and no custom entity. */
  appendEscapedText(text: string): void {
    if (!this.isValueElement) return;
    this.appendLiteralText(text.includes('&') ? decodeXML(text.slice(0, MAX_VALUE_LENGTH)) : text);
  }

  appendLiteralText(text: string): void {
    if (this.isValueElement) this.text += text.slice(0, MAX_VALUE_LENGTH - this.text.length);
  }

  closeElement(): void {
    const { element } = this;
    if (element.kind === 'ele') {
      element.point.altM = parseAltitude(this.text);
    } else if (element.kind === 'time') {
      element.point.t = parseTime(this.text.trim());
    } else if (element.kind === 'name') {
      // In GPX 1.0, a later `name` of another namespace can follow without an `extensions` parent.
      element.owner.name ??= this.text.replace(/\s+/g, ' ').trim() || null;
    }
    this.element = this.ancestors.pop() ?? DOCUMENT;
    this.isValueElement = false;
  }

  private createChild(
    parent: OpenElement,
    name: string,
    getAttributes: GetAttributes,
  ): OpenElement {
    switch (parent.kind) {
      case 'pathPoint':
      case 'wpt':
        if (name === 'ele' || name === 'time') return { kind: name, point: parent.point };
        if (name === 'name' && parent.kind === 'wpt') return { kind: name, owner: parent.point };
        break;
      case 'trkseg':
        if (name === 'trkpt') return appendPathPoint(parent.points, getAttributes);
        break;
      case 'rte':
        if (name === 'rtept') return appendPathPoint(parent.points, getAttributes);
        if (name === 'name') return { kind: name, owner: parent.path };
        break;
      case 'trk':
        if (name === 'trkseg') return appendSegment(parent.path);
        if (name === 'name') return { kind: name, owner: parent.path };
        break;
      case 'metadata':
        if (name === 'name') return { kind: name, owner: this.content };
        break;
      case 'gpx':
        return this.createTopLevelElement(name, getAttributes);
      case 'document':
        if (name === 'gpx') return { kind: name };
        throw new GpxReadError('notGpx', `root element must be <gpx>, got <${name}>`);
      default:
        break;
    }
    return IGNORED_ELEMENT;
  }

  private createTopLevelElement(name: string, getAttributes: GetAttributes): OpenElement {
    switch (name) {
      case 'trk': {
        const path: GpxPath = { name: null, segments: [] };
        this.content.tracks.push(path);
        return { kind: name, path };
      }
      case 'rte': {
        const points: GpxPoint[] = [];
        const path: GpxPath = { name: null, segments: [points] };
        this.content.routes.push(path);
        return { kind: name, path, points };
      }
      case 'wpt': {
        const point = { ...createPoint(getAttributes), name: null };
        this.content.waypoints.push(point);
        return { kind: name, point };
      }
      case 'metadata':
        return { kind: name };
      // GPX 1.0 has no `metadata` element.
      case 'name':
        return { kind: name, owner: this.content };
      default:
        return IGNORED_ELEMENT;
    }
  }
}

function appendSegment(path: GpxPath): OpenElement {
  const points: GpxPoint[] = [];
  path.segments.push(points);
  return { kind: 'trkseg', points };
}

function appendPathPoint(points: GpxPoint[], getAttributes: GetAttributes): OpenElement {
  const point = createPoint(getAttributes);
  points.push(point);
  return { kind: 'pathPoint', point };
}

function createPoint(getAttributes: GetAttributes): GpxPoint {
  const attributes = getAttributes();
  return {
    lat: parseCoordinate(attributes, 'lat'),
    lon: parseCoordinate(attributes, 'lon'),
    altM: null,
    t: null,
  };
}
