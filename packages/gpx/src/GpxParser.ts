import { Parser } from 'saxen';

import type { GpxContent } from './GpxContent';
import { GpxContentBuilder } from './GpxContentBuilder';
import { GpxReadError } from './GpxReadError';

/** Parses GPX text that arrives in chunks. Both methods throw `GpxReadError`. */
export class GpxParser {
  private readonly builder = new GpxContentBuilder();
  private pendingText = '';
  private isAtEnd = false;

  private readonly xmlParser = new Parser()
    .on('openTag', this.builder.openElement.bind(this.builder))
    .on('closeTag', this.builder.closeElement.bind(this.builder))
    .on('text', this.builder.appendEscapedText.bind(this.builder))
    .on('cdata', this.builder.appendLiteralText.bind(this.builder))
    .on('error', (error) => {
      throw this.convertSyntaxError(error);
    });

  get elementCount(): number {
    return this.builder.elementCount;
  }

  writeChunk(chunk: string): void {
    // saxen misreads a tag that is split inside an attribute value containing ">". No attribute
    // value contains "<", so the text from the last "<" on waits for the next chunk.
    const text = this.pendingText + chunk;
    const lastTagIndex = Math.max(0, text.lastIndexOf('<'));
    this.xmlParser.write(text.slice(0, lastTagIndex));
    this.pendingText = text.slice(lastTagIndex);
  }

  finishDocument(): GpxContent {
    this.xmlParser.write(this.pendingText);
    this.isAtEnd = true;
    this.xmlParser.end();
    if (this.elementCount === 0) throw new GpxReadError('notGpx', 'file has no root element');
    return this.builder.content;
  }

  private convertSyntaxError({ message }: Error): GpxReadError {
    if (this.elementCount === 0) {
      return new GpxReadError('notGpx', `file has no <gpx> root element: ${message}`);
    }
    if (this.isAtEnd) {
      return new GpxReadError('truncated', `file is truncated before </gpx>: ${message}`);
    }
    return new GpxReadError(
      'malformed',
      `XML syntax error after element ${this.elementCount}: ${message}`,
    );
  }
}
