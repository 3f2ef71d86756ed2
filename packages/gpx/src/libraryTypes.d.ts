// These packages publish no type declarations. Only the parts that the reader uses are declared.

declare module 'saxen' {
  interface ParserListeners {
    openTag(qualifiedName: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    /** Entity and character references are not decoded. */
    text(text: string): void;
    cdata(text: string): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Name extends keyof ParserListeners>(name: Name, listener: ParserListeners[Name]): this;
    write(xml: string): this;
    end(): Error | null;
  }
}

declare module 'html-encoding-sniffer' {
  export default function sniffEncoding(bytes: Uint8Array, options: { xml: boolean }): string;
}
