export const CREATE_STORM_ALERT_TABLE = `
  CREATE TABLE stormAlertState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  ) STRICT;
`;
