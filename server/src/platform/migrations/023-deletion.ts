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

-- Whoever joined as a teen goes on approving followers after 18, until they turn that off.
update users set approve_followers = true where birth_date + interval '18 years' > created_at at time zone 'UTC';
`;
