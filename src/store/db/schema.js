import { MAP_SCHEMA_STATEMENTS } from './mapSchema'

// Times are epoch milliseconds. Columns named is_*, has_*, via_* and needs_* are 0 or 1.
const MESSAGING_SCHEMA_STATEMENTS = [
  `CREATE TABLE messages (
    arrival_index INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    group_id TEXT NOT NULL,
    sender_id TEXT NOT NULL,
    -- The author's message counter; NULL for a companion's text.
    counter INTEGER,
    kind TEXT NOT NULL,
    sos_counter INTEGER,
    payload TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    received_at INTEGER NOT NULL,
    is_own INTEGER NOT NULL,
    is_history INTEGER NOT NULL,
    -- 0 for the alerts of an SOS session after the first one stored: the chat shows one card per session.
    is_listed INTEGER NOT NULL,
    is_unread INTEGER NOT NULL,
    -- An SOS alert that a newer alert of its session has replaced. It is never transmitted again.
    is_superseded INTEGER NOT NULL DEFAULT 0,
    via_internet INTEGER NOT NULL,
    via_radio INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'sent', 'failed')),
    queued_at INTEGER NOT NULL,
    -- Attempts on either route that may have left the phone. A message can be cancelled only at 0.
    attempt_count INTEGER NOT NULL DEFAULT 0,
    needs_upload INTEGER NOT NULL,
    needs_radio INTEGER NOT NULL,
    -- Text-port copies that this phone's tracker has accepted.
    text_copy_count INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE INDEX messages_by_group ON messages (group_id)',
  'CREATE INDEX messages_by_counter ON messages (group_id, sender_id, counter)',
  'CREATE INDEX unread_messages ON messages (group_id) WHERE is_unread = 1',
  'CREATE INDEX sos_messages ON messages (group_id, sender_id, sos_counter) WHERE sos_counter IS NOT NULL',
  "CREATE INDEX queued_messages ON messages (queued_at) WHERE state = 'queued'",
  'CREATE INDEX messages_to_upload ON messages (sos_counter IS NULL) WHERE needs_upload = 1',
  'CREATE INDEX messages_to_transmit ON messages (group_id, queued_at) WHERE needs_radio = 1',

  // A receipt can arrive before its message, so message_id is not a foreign key.
  `CREATE TABLE receipts (
    group_id TEXT NOT NULL,
    message_id TEXT NOT NULL,
    member_id TEXT NOT NULL,
    via_internet INTEGER NOT NULL,
    via_radio INTEGER NOT NULL,
    received_at INTEGER NOT NULL,
    needs_upload INTEGER NOT NULL,
    PRIMARY KEY (group_id, message_id, member_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX receipts_to_upload ON receipts (group_id) WHERE needs_upload = 1',

  // This phone's own profile in each group is a row here too.
  `CREATE TABLE members (
    group_id TEXT NOT NULL,
    member_id TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('app', 'radio')),
    display_name TEXT,
    node_number INTEGER,
    region TEXT,
    preset TEXT,
    joined_at INTEGER NOT NULL,
    first_seen_at INTEGER NOT NULL,
    -- The time of the newest profile or of the departure, on the member's clock.
    profile_at INTEGER,
    has_left INTEGER NOT NULL DEFAULT 0,
    last_heard_at INTEGER,
    last_position TEXT,
    needs_upload INTEGER NOT NULL DEFAULT 0,
    needs_radio INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (group_id, member_id)
  ) STRICT, WITHOUT ROWID`,

  // The text-port packets that carried a message. A companion's reply names one of them.
  `CREATE TABLE radio_packets (
    group_id TEXT NOT NULL,
    packet_id INTEGER NOT NULL,
    message_id TEXT NOT NULL,
    PRIMARY KEY (group_id, packet_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE cursors (
    group_id TEXT PRIMARY KEY,
    log_epoch TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    -- The head of the log at this member's first fetch. Only events up to it can be history.
    history_sequence INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`
]

/** The tables with a group_id column. */
export const GROUP_TABLES = ['messages', 'receipts', 'radio_packets', 'cursors', 'members']

/** Element N holds the statements that take the database from user_version N to N + 1. Released ones never change. */
export const SCHEMA_MIGRATIONS = [[...MESSAGING_SCHEMA_STATEMENTS, ...MAP_SCHEMA_STATEMENTS]]
