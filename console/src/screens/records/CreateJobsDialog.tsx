import { type ServiceConfig, routes } from '@pindocket/contract';
import { request } from '@/api/client';
import { DialogForm } from '@/components/form/DialogForm';
import { JobTemplateEditor } from '@/components/form/JobTemplateEditor';
import { useDraft } from '@/hooks/useDraft';
import { useService } from '@/hooks/useService';
import { counted } from '@/utils/format';
import { suggestJob } from '@/utils/jobTemplate';

interface Props {
  ids: string[];
  /** The services in which the user may create a job. There is at least one. */
  targets: ServiceConfig[];
  onClose: () => void;
}

export function CreateJobsDialog({ ids, targets, onClose }: Props) {
  const source = useService();
  const draft = useDraft(suggestJob(targets[0] as ServiceConfig, source));

  async function create(idempotencyKey: string) {
    const job = draft.value;
    const { count } = await request(routes.createJobs, {
      params: { id: source.id },
      body: { ids, job },
      idempotencyKey,
    });
    return `${counted(count, 'job')} created in ${targets.find(({ id }) => id === job.serviceId)?.name}`;
  }

  const faults = {
    isEdited: draft.isEdited,
    showFaultsOf: (error: Error) => draft.showFaultsOf(error, 'values.'),
  };
  return (
    <DialogForm
      title="Create a job for each"
      size="lg"
      submitLabel={`Create ${counted(ids.length, 'job')}`}
      draft={faults}
      submit={create}
      onClose={onClose}
    >
      <JobTemplateEditor bind={draft.bind} services={targets} scope={{ source }} />
    </DialogForm>
  );
}
