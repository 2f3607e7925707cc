import { FailedChecks } from './FailedChecks';
import { JobSheet } from './JobSheet';
import { PrintPage } from './PrintPage';

export function JobSheetsScreen() {
  return (
    <PrintPage title="Job sheets" batchSize={200}>
      {(batch) => (
        <>
          {batch.length > 1 && <FailedChecks batch={batch} />}
          {batch.map((details) => (
            <JobSheet key={details.item.id} details={details} />
          ))}
        </>
      )}
    </PrintPage>
  );
}
