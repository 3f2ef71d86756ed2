const FILE_URI = /^(file|content):\/\//i;

/**
 * Maps the URI that "Open with" delivers to the import screen, and leaves other links unchanged.
 * expo-router calls it for every incoming URL.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return FILE_URI.test(path) ? `/routes/import?file=${encodeFileParameter(path)}` : path;
}

/** expo-router percent-decodes a parameter more than once, so the value must contain no "%". */
function encodeFileParameter(uri: string): string {
  return encodeURIComponent(uri).replaceAll('~', '%7E').replaceAll('%', '~');
}

export function decodeFileParameter(parameter: string): string {
  return decodeURIComponent(parameter.replaceAll('~', '%'));
}

/** Returns null for a `content:` URI that ends in an identifier instead of a file name. */
export function getGpxFileName(uri: string): string | null {
  try {
    return /[^/:]+\.gpx$/i.exec(decodeURIComponent(uri))?.[0] ?? null;
  } catch {
    // Some Android apps do not encode "%" in a file name.
    return null;
  }
}
