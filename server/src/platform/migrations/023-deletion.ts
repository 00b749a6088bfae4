export default `
create table deletions (
  user_id uuid primary key references users on delete cascade,
  requested_at timestamptz not null
);
create index on deletions (requested_at, user_id);

alter table users
  add column age_note_read text check (age_note_read in ('welcome', 'adult')),
  -- The birth date whose 18th birthday was announced, so a corrected one gets its own announcement.
  add column came_of_age_for date;
create index on users (birth_date);
`;
