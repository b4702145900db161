import { countDoses, getDose, listLatestDoses } from '../../db/doses';
import { getFinding } from '../../db/findings';
import { listMedicines } from '../../db/medicines';

export async function loadMedicines(connection) {
  return {
    medicines: await listMedicines(connection),
    latestDoses: await listLatestDoses(connection),
  };
}

export async function loadMedicine(connection, medicineId) {
  const medicines = await listMedicines(connection);
  return {
    medicine: medicines.find((medicine) => medicine.id === medicineId) ?? null,
    doseCount: await countDoses(connection, medicineId),
  };
}

export async function loadDoseEditor(connection, { doseId = null, findingId = null }) {
  return {
    dose: await getDose(connection, doseId),
    episode: await getFinding(connection, findingId),
    medicines: await listMedicines(connection),
    latestDoses: await listLatestDoses(connection),
  };
}
