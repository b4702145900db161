export const researchMigration = `
  -- The participant ID is in secure storage, not in the database.
  CREATE TABLE research_identity (
    consent_version TEXT NOT NULL,
    consented_at TEXT NOT NULL
  ) STRICT;
`;
