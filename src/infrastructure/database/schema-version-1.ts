/** Format version 1, described in docs/storage-format.md. A released migration never changes. */
export const SCHEMA_VERSION_1 = `
CREATE TABLE Category (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

-- The large columns come last, so that reading a summary does not follow their overflow pages.
CREATE TABLE Entry (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('draft', 'saved')),
  sourceEntryId TEXT UNIQUE REFERENCES Entry (id) ON DELETE CASCADE,
  entryDate TEXT NOT NULL,
  categoryId TEXT REFERENCES Category (id) ON DELETE SET NULL,
  isProtected INTEGER NOT NULL CHECK (isProtected IN (0, 1)),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  title TEXT NOT NULL,
  mood INTEGER CHECK (mood BETWEEN 1 AND 5),
  weather TEXT CHECK (weather IN ('sunny', 'cloudy', 'rainy', 'snowy', 'windy', 'stormy')),
  excerpt TEXT NOT NULL,
  visualKind TEXT CHECK (visualKind IN ('canvas', 'photo')),
  thumbnailFileName TEXT,
  foldedTitleAndTags TEXT NOT NULL,
  nonce BLOB,
  body TEXT,
  cipherPayload BLOB,
  CHECK (sourceEntryId IS NULL OR status = 'draft'),
  CHECK (
    CASE isProtected
      WHEN 0 THEN cipherPayload IS NULL AND nonce IS NULL
      ELSE cipherPayload IS NOT NULL AND nonce IS NOT NULL
        AND title = '' AND excerpt = '' AND foldedTitleAndTags = ''
        AND coalesce(body, mood, weather, visualKind, thumbnailFileName) IS NULL
    END
  )
) STRICT;

CREATE INDEX EntryByUpdate ON Entry (status, updatedAt, id);
-- Covers the calendar and the title search, which therefore never read the table.
CREATE INDEX EntryByDate
  ON Entry (status, entryDate, createdAt, id, mood, categoryId, foldedTitleAndTags);
CREATE INDEX EntryByCategory ON Entry (categoryId, status, entryDate, createdAt, id);
CREATE INDEX EntryByMonthDay ON Entry (status, substr(entryDate, 6), entryDate, createdAt, id);
CREATE INDEX ProtectedEntry ON Entry (status, id) WHERE isProtected = 1;

-- The distinct folded words of the body and canvas text of saved, unprotected entries.
CREATE TABLE EntryText (
  entryId TEXT PRIMARY KEY REFERENCES Entry (id) ON DELETE CASCADE,
  entryDate TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  foldedText TEXT NOT NULL
) STRICT;
CREATE INDEX EntryTextByDate ON EntryText (entryDate, createdAt, entryId);

CREATE TABLE Tag (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE EntryTag (
  entryId TEXT NOT NULL REFERENCES Entry (id) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES Tag (id),
  sortOrder INTEGER NOT NULL,
  PRIMARY KEY (entryId, tagId)
) STRICT, WITHOUT ROWID;
CREATE INDEX EntryTagByTag ON EntryTag (tagId);

-- A draft repeats the photo, page and element ids of its source, so each key includes entryId.
CREATE TABLE Photo (
  entryId TEXT NOT NULL REFERENCES Entry (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  filePath TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('jpeg', 'png')),
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL,
  PRIMARY KEY (entryId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE CanvasPage (
  entryId TEXT NOT NULL REFERENCES Entry (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  pageIndex INTEGER NOT NULL,
  background TEXT NOT NULL
    CHECK (background IN ('cream', 'white', 'ivory', 'kraft', 'mint', 'sky')),
  elementsRevision TEXT NOT NULL,
  PRIMARY KEY (entryId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE CanvasElement (
  entryId TEXT NOT NULL,
  pageId TEXT NOT NULL,
  zIndex INTEGER NOT NULL,
  id TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('text', 'stroke', 'image')),
  x REAL NOT NULL,
  y REAL NOT NULL,
  width REAL NOT NULL,
  height REAL NOT NULL,
  rotation REAL NOT NULL,
  text TEXT,
  fontSize INTEGER,
  color TEXT,
  photoId TEXT,
  strokeWidth REAL,
  strokeStartIndexes TEXT,
  strokePoints TEXT,
  PRIMARY KEY (entryId, pageId, zIndex),
  FOREIGN KEY (entryId, pageId) REFERENCES CanvasPage (entryId, id) ON DELETE CASCADE
) STRICT;

CREATE TABLE FileReference (
  entryId TEXT NOT NULL REFERENCES Entry (id) ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  PRIMARY KEY (entryId, fileName)
) STRICT, WITHOUT ROWID;
CREATE INDEX FileReferenceByName ON FileReference (fileName);

-- Files that existed before this database did. They may be all that is left of a lost one.
CREATE TABLE RetainedFile (fileName TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE LockConfig (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  kind TEXT NOT NULL DEFAULT 'none' CHECK (kind IN ('none', 'password', 'pattern')),
  salt BLOB CHECK (length(salt) = 16),
  verifier BLOB CHECK (length(verifier) = 32),
  kdfIterations INTEGER NOT NULL DEFAULT 210000,
  failedAttempts INTEGER NOT NULL DEFAULT 0,
  lockedUntil INTEGER,
  CHECK ((kind = 'none') = (salt IS NULL) AND (kind = 'none') = (verifier IS NULL))
) STRICT;
INSERT INTO LockConfig (id) VALUES (1);

CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  appearance TEXT NOT NULL DEFAULT 'system',
  defaultCategoryId TEXT REFERENCES Category (id) ON DELETE SET NULL,
  lastBackupAt INTEGER,
  backupReminderDismissedAt INTEGER,
  needsVacuum INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO Settings (id) VALUES (1);
`;
