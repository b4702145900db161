import { openDiary } from '../../actions/openDiary';
import { createDatabase } from '../../db/createDatabase';
import { migrateDatabase } from '../../db/migrate';
import { MIGRATIONS } from '../../db/migrations';
import { getProfile, insertProfile } from '../../db/profile';
import { createTestServices } from '../support/createTestServices';
import { listDistinctOutcomes } from '../support/writeFaults';

const PROFILE = { id: 'profile-1', createdAt: '2027-01-14T10:00:00+01:00' };

async function createServicesAtVersion(version) {
  const services = createTestServices();
  const database = await createDatabase(await services.openConnection('okapi.db'));
  await migrateDatabase(database, MIGRATIONS.slice(0, version));
  await database.write((connection) => insertProfile(connection, PROFILE));
  return { ...services, database };
}

function readSchema({ database }) {
  return database.read((connection) =>
    connection.getFirstAsync(
      `SELECT user_version AS version, (SELECT group_concat(sql) FROM sqlite_schema) AS sql
       FROM pragma_user_version`,
    ),
  );
}

const readSchemaOfVersion = async (version) => readSchema(await createServicesAtVersion(version));

async function listUpgradeStates(mode, readState) {
  const outcomes = await listDistinctOutcomes({
    mode,
    createServices: () => createServicesAtVersion(1),
    runOperation: ({ database }) => migrateDatabase(database),
    readState,
  });
  return outcomes.map(({ state }) => state);
}

describe.each(['error', 'crash'])('with one %s at each write of an upgrade', (mode) => {
  test('the schema is exactly that of its user_version', async () => {
    const schemas = await listUpgradeStates(mode, readSchema);

    const versions = MIGRATIONS.map((_, index) => index + 1);
    expect(schemas).toEqual(await Promise.all(versions.map(readSchemaOfVersion)));
  });

  test('the next launch completes the upgrade and keeps the rows', async () => {
    const states = await listUpgradeStates(mode, async (services) => {
      const database = await openDiary(services);
      return { ...(await readSchema({ database })), id: (await database.read(getProfile)).id };
    });

    const expectedState = { ...(await readSchemaOfVersion(MIGRATIONS.length)), id: 'profile-1' };
    expect(states).toEqual([expectedState, expectedState]);
  });
});
