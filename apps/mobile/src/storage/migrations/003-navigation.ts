/**
 * A route is only ever read and written whole, so its points are one blob. That column comes
 * last, so that SQLite does not load it for a list of summaries.
 */
export const CREATE_NAVIGATION_TABLES = `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    importedAt REAL NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL,
    descentM REAL,
    segments BLOB NOT NULL
  ) STRICT;

  CREATE INDEX routesByDistance ON routes (distanceM);

  CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    t REAL,
    sourceName TEXT
  ) STRICT;

  CREATE INDEX waypointsByPosition ON waypoints (lat, lon, name);

  CREATE TABLE targetWaypoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    waypointId TEXT NOT NULL REFERENCES waypoints (id) ON DELETE CASCADE
  ) STRICT;

  CREATE TABLE followedRoute (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    routeId TEXT REFERENCES routes (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL,
    descentM REAL,
    vertices BLOB NOT NULL,
    tree BLOB NOT NULL
  ) STRICT;

  CREATE TABLE followedWalks (
    followedRouteId INTEGER NOT NULL REFERENCES followedRoute (id) ON DELETE CASCADE,
    footprintId TEXT NOT NULL,
    startedAt REAL NOT NULL
  ) STRICT;

  CREATE TABLE navigationState (
    id INTEGER PRIMARY KEY REFERENCES followedRoute (id) ON DELETE CASCADE,
    json TEXT NOT NULL
  ) STRICT;
`;
