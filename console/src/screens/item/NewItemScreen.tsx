import { initialValues } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { createItem } from '@/api/items.api';
import { PageForm } from '@/components/form/PageForm';
import { Refusal } from '@/components/form/Refusal';
import { Page } from '@/components/ui/Page';
import { useDraft } from '@/hooks/useDraft';
import { AFTER_SAVING } from '@/hooks/useLeaveGuard';
import { useRepeatKey } from '@/hooks/useRepeatKey';
import { useService } from '@/hooks/useService';
import { useRuleContext } from '@/hooks/useSession';
import { itemAddress, listAddress } from '@/utils/addresses';
import { showDone } from '@/utils/feedback';
import { newItemLabel } from '@/utils/format';
import { ItemFields } from './ItemFields';

export function NewItemScreen() {
  const service = useService();
  const navigate = useNavigate();
  const idempotencyKey = useRepeatKey();
  const draft = useDraft(initialValues(service.fields, useRuleContext()));
  const creating = useMutation({
    mutationFn: () => createItem(service.id, draft, idempotencyKey),
    onError: (error) => draft.showFaultsOf(error),
    onSuccess: (item) => {
      showDone(`${item.id} created`);
      void navigate(itemAddress(item), AFTER_SAVING);
    },
  });
  return (
    <Page
      narrow
      title={newItemLabel(service)}
      back={{ to: listAddress(service.id), label: service.name }}
    >
      <PageForm
        isNew
        isEdited={draft.isEdited}
        isSaving={creating.isPending}
        onSave={() => creating.mutate()}
        onDiscard={draft.reset}
      >
        <Refusal error={creating.error} />
        <ItemFields bind={draft.bind} mayEdit={service.canCreate} />
      </PageForm>
    </Page>
  );
}
