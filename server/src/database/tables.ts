import type { DataItem, HistoryEntry } from '@pindocket/contract';
import type { Generated, Kysely } from 'kysely';
import type { StoredConfiguration } from '../configuration/configuration.store';
import type { StoredChange } from '../history/history.store';
import type { MessageContent } from '../inbox/messages.store';
import type { PartKind } from '../parts/parts.store';
import type { SessionKind } from '../sessions/sessions.store';

export interface Tables {
  configuration: { version: number; document: Partial<StoredConfiguration> };
  codes: { code_hash: string; user_id: string; kind: SessionKind; expires_at: Date };
  attempts: { key: string; count: number; expires_at: Date };
  sessions: {
    id: string;
    token_hash: string;
    user_id: string;
    kind: SessionKind;
    device_id: string;
    device_name: string | null;
    created_at: Date;
    seen_at: Date;
    expires_at: Date | null;
  };
  items: {
    sequence: number;
    service_id: string;
    /** Apart from the record, so that a comment or a tick touches no index. */
    revision: number;
    deleted: boolean;
    status: string;
    tag_key: string | null;
    search_text: string;
    /** The folded form of those texts that SQL's own `lower` would fold wrongly. */
    folded: Record<string, string> | null;
    record: Omit<DataItem, 'revision'>;
  };
  item_parts: {
    item_id: string;
    kind: PartKind;
    id: string;
    arrival: Generated<number>;
    record: unknown;
    internal: unknown;
  };
  history: {
    item_id: string;
    id: Generated<number>;
    at: Date;
    kind: HistoryEntry['kind'];
    user_id: string | null;
    label: string | null;
    changes: StoredChange[];
  };
  repeats: {
    user_id: string;
    key: string;
    fingerprint: string;
    answer: unknown;
    created_at: Generated<Date>;
  };
  positions: {
    user_id: string;
    session_id: string;
    lat: number;
    lng: number;
    accuracy: number | null;
    at: Date;
  };
  messages: {
    user_id: string;
    id: string;
    sequence: Generated<number>;
    read: Generated<boolean>;
    content: MessageContent;
  };
  schedule_runs: { schedule_id: string; day: string };
}

export type Database = Kysely<Tables>;
