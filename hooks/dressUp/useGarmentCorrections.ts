import type { AiJobResultOf } from '../../common/aiJobs';
import { createAiJobStore } from '../../stores/aiJobs/aiJobStores';
import type { AiJobRecord, CorrectedGarment } from '../../types/aiJobRecords';
import { listCorrectedGarments, replaceGarment } from '../../utils/dressUp/garmentCorrections';
import { useSession } from '../useSession';

interface GarmentCorrections {
  garments: CorrectedGarment[];
  saveGarment: (index: number, garment: CorrectedGarment) => Promise<void>;
}

/** The garments that were read from a photo. Corrections are stored with the job. */
export function useGarmentCorrections(
  job: AiJobRecord,
  result: AiJobResultOf<'dressUp'>,
): GarmentCorrections {
  const jobStore = useSession().getStore(createAiJobStore);
  return {
    garments: listCorrectedGarments(job, result),
    saveGarment: (index, garment) =>
      jobStore.updateRecord(job.id, (storedJob) => ({
        correctedGarments: replaceGarment(listCorrectedGarments(storedJob, result), index, garment),
      })),
  };
}
