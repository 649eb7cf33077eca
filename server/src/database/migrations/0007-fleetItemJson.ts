// A ship's item of `GET /ships`, ready to send. The rebuild that ends an upgrade fills it.
export const fleetItemJsonMigration = /* sql */ `
alter table fleet_ships add "itemJson" json not null default 'null';
alter table fleet_ships alter "itemJson" drop default;
`;
