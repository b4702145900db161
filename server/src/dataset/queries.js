import pg from 'pg';
import { FINDING_KEYS } from '../schemas/record.js';

// Every query sorts its rows, because the physical order would reveal the order of uploads.

export const MIN_GROUP_SIZE = 5;

// Null is a value of its own: a group is the participants with the same pair of attributes.
export const PARTICIPANTS_QUERY = `
  with attributes as (
    select
      participants.export_id,
      consent_version,
      birth_year_range,
      profile.payload ->> 'condition' as condition
    from participants
    left join records as profile
      on profile.export_id = participants.export_id and profile.identity = 'profile:0'
    where not is_withdrawn
  )
  select
    export_id,
    consent_version,
    case when count(*) over peers >= ${MIN_GROUP_SIZE} then birth_year_range end as birth_year_range,
    case when count(*) over peers >= ${MIN_GROUP_SIZE} then condition end as condition
  from attributes
  window peers as (partition by birth_year_range, condition)
  order by export_id`;

const FINDING_KEY_LIST = FINDING_KEYS.map(pg.escapeLiteral).join(', ');

// A record with a module key is an entry with one value.
export const ENTRIES_QUERY = `
  select
    export_id,
    day_offset,
    case when key = 'entry' then payload else jsonb_build_object(key, payload) end as payload
  from records
  where key not in ('profile', ${FINDING_KEY_LIST})
  order by export_id, day_offset, identity`;

// finding_number replaces recordId, which also exists on the participant's phone.
export const FINDINGS_QUERY = `
  select
    export_id,
    (row_number() over (partition by export_id order by day_offset, identity))::integer
      as finding_number,
    replace(key, 'finding_', '') as type,
    day_offset,
    payload
  from records
  where key in (${FINDING_KEY_LIST})
  order by export_id, day_offset, identity`;
