const SIGNATURE_SIZE_BYTES = 4;

type FieldSizeBytes = 2 | 4;

/** A signature, followed by unsigned little-endian integers in the order of `fieldSizes`. */
export class RecordLayout<Field extends string> {
  readonly sizeBytes: number = SIGNATURE_SIZE_BYTES;

  private readonly fields: { name: Field; offset: number; sizeBytes: FieldSizeBytes }[] = [];

  constructor(
    private readonly signature: number,
    fieldSizes: Record<Field, FieldSizeBytes>,
  ) {
    for (const name in fieldSizes) {
      this.fields.push({ name, offset: this.sizeBytes, sizeBytes: fieldSizes[name] });
      this.sizeBytes += fieldSizes[name];
    }
  }

  /** An omitted field is 0. */
  encodeRecord(values: Partial<Record<Field, number>>): Uint8Array {
    const bytes = new Uint8Array(this.sizeBytes);
    const view = createView(bytes);
    view.setUint32(0, this.signature, true);
    for (const { name, offset, sizeBytes } of this.fields) {
      if (sizeBytes === 2) view.setUint16(offset, values[name] ?? 0, true);
      else view.setUint32(offset, values[name] ?? 0, true);
    }
    return bytes;
  }

  /** Returns null unless `bytes` starts with a complete record of this layout. */
  decodeRecord(bytes: Uint8Array): Record<Field, number> | null {
    const view = createView(bytes);
    if (bytes.length < this.sizeBytes || view.getUint32(0, true) !== this.signature) return null;
    const entries = this.fields.map(({ name, offset, sizeBytes }) => [
      name,
      sizeBytes === 2 ? view.getUint16(offset, true) : view.getUint32(offset, true),
    ]);
    return Object.fromEntries(entries) as Record<Field, number>;
  }

  findLastRecord(bytes: Uint8Array): Record<Field, number> | null {
    const view = createView(bytes);
    for (let offset = bytes.length - this.sizeBytes; offset >= 0; offset--) {
      if (view.getUint32(offset, true) === this.signature) {
        return this.decodeRecord(bytes.subarray(offset));
      }
    }
    return null;
  }
}

function createView({ buffer, byteOffset, length }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, length);
}
