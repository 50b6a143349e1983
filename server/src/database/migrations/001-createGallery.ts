import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table authors (
      id uuid primary key,
      secret_hash bytea not null
    );

    create table posts (
      id uuid primary key default gen_random_uuid(),
      lesson_id text not null,
      author_id uuid not null references authors,
      nickname text not null,
      caption text not null,
      image_key uuid not null unique,
      created_at timestamptz(3) not null,
      status text not null default 'visible' check (status in ('visible', 'reported', 'hidden')),
      idempotency_key uuid,
      unique (lesson_id, created_at),
      unique (author_id, idempotency_key)
    );

    create table reports (
      id uuid primary key default gen_random_uuid(),
      post_id uuid not null references posts on delete cascade,
      reporter_id uuid not null references authors,
      reason text not null check (reason in ('spam', 'offensive', 'notKnitting')),
      is_dismissed boolean not null default false,
      created_at timestamptz not null default now(),
      unique (post_id, reporter_id)
    );
    create index on reports (reporter_id);

    create table image_deletions (
      image_key uuid primary key,
      due_at timestamptz not null default now()
    );

    create unlogged table rate_limits (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
