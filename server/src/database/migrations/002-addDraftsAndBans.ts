import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table authors add column is_banned boolean not null default false;

    alter table posts add column is_restored boolean not null default false;
    -- Before this migration, only restoring a post dismissed reports.
    update posts set is_restored = true
      where status <> 'hidden' and id in (select post_id from reports where is_dismissed);

    create table drafts (
      author_id uuid not null references authors,
      idempotency_key uuid not null,
      revision integer not null,
      primary key (author_id, idempotency_key)
    );
  `.execute(database);
}
