import type { JobTemplate } from '@pindocket/contract';
import type { Binding } from '@/utils/binding';
import { type JobService, suggestJob } from '@/utils/jobTemplate';
import { namedOptions } from '@/utils/options';
import type { PlaceholderScope } from '@/utils/placeholders';
import { SelectField } from './SelectField';
import { ValuesEditor } from './ValuesEditor';

interface Props {
  bind: Binding<JobTemplate>;
  services: readonly JobService[];
  scope: PlaceholderScope;
}

export function JobTemplateEditor({ bind, services, scope }: Props) {
  const find = (serviceId: string | null) => services.find(({ id }) => id === serviceId);
  const target = find(bind.value.serviceId);
  return (
    <>
      <SelectField
        label="Create it in"
        required
        options={namedOptions(services)}
        bind={bind.at('serviceId')}
        onChange={(serviceId) => {
          const chosen = find(serviceId);
          if (chosen) bind.set(suggestJob(chosen, scope.source));
        }}
      />
      {target && <ValuesEditor bind={bind.at('values')} fields={target.fields} scope={scope} />}
    </>
  );
}
