/** Column names equal the field names of `Footprint` and `TrackPoint`. */
export const CREATE_TRACKING_TABLES = `
  CREATE TABLE footprints (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    name TEXT,
    utcOffsetMin REAL NOT NULL,
    startedAt REAL NOT NULL,
    endedAt REAL NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL NOT NULL,
    descentM REAL NOT NULL,
    movingTimeMs REAL NOT NULL,
    floorsClimbed INTEGER NOT NULL,
    peakM REAL NOT NULL,
    pointCount INTEGER NOT NULL,
    segmentCount INTEGER NOT NULL,
    usedBarometer INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE trackPoints (
    footprintId TEXT NOT NULL REFERENCES footprints (id) ON DELETE CASCADE,
    pointIndex INTEGER NOT NULL,
    t REAL NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    hAccM REAL NOT NULL,
    altM REAL NOT NULL,
    gpsAltM REAL,
    pressureHPa REAL,
    speedMps REAL,
    mode TEXT NOT NULL,
    floor INTEGER,
    segmentIndex INTEGER NOT NULL,
    segmentStartReason TEXT,
    cumulativeDistanceM REAL NOT NULL,
    cumulativeAscentM REAL NOT NULL,
    cumulativeDescentM REAL NOT NULL,
    cumulativeMovingTimeMs REAL NOT NULL,
    cumulativeFloorsClimbed INTEGER NOT NULL,
    PRIMARY KEY (footprintId, pointIndex)
  ) STRICT, WITHOUT ROWID;

  -- The first point of each segment group after the first, with the totals up to that point.
  CREATE TABLE groupBoundaries (
    footprintId TEXT NOT NULL,
    pointIndex INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL NOT NULL,
    PRIMARY KEY (footprintId, pointIndex),
    FOREIGN KEY (footprintId, pointIndex) REFERENCES trackPoints ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE trackerState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT;
`;
