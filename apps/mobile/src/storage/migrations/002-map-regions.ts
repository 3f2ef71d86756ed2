/** Column names equal the field names of `MapRegion`. */
export const CREATE_MAP_REGIONS_TABLE = `
  CREATE TABLE mapRegions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    date TEXT NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    status TEXT NOT NULL DEFAULT 'incomplete',
    sizeBytes INTEGER NOT NULL DEFAULT 0,
    transferredVectorBytes INTEGER NOT NULL DEFAULT 0
  ) STRICT;
`;
