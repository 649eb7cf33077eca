import {importFile} from '../../src/imports/importer';
import {backend, staff} from './testBackend';

/** Runs the importer in this process. `content` is a file's bytes, or the lines of a CSV file. */
export function runImport(kind, content, options = {}) {
  return importFile(backend.server.services.database, {
    content: Buffer.from(Array.isArray(content) ? content.join('\n') : content),
    options: {kind, ...options},
    actorId: staff.session.profile.id,
  });
}

export function runDryImport(kind, content, options = {}) {
  return runImport(kind, content, {...options, dryRun: true});
}

/** Imports CSV `lines`, the first of which is the header, as records of `ship`. */
export function importIntoShip(ship, kind, lines, options = {}) {
  const [header, ...rows] = lines;
  return runImport(
    kind,
    [`IMO,${header}`, ...rows.map(row => `${ship.imoNumber},${row}`)],
    options,
  );
}

/** The values that a dry run would give the first few records. */
export async function listSampleValues(kind, content, options = {}) {
  return (await runDryImport(kind, content, options)).samples.map(({after}) => after);
}

export function fetchShipStatus({imoNumber}) {
  return staff
    .get(`/ships?q=${imoNumber}`)
    .then(({items: [{id}]}) => staff.get(`/ships/${id}/status`));
}

export async function listDueDates(ship) {
  return (await staff.get(`/fleet/due?shipId=${ship.id}`)).items.map(({dueDate}) => dueDate);
}
