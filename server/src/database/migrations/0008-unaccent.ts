// For searches. The extension is trusted, so the database's owner may create it.
export const unaccentMigration = /* sql */ `
create extension if not exists unaccent;
`;
