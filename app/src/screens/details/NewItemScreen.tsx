import type { ServiceConfig } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { DraftPhotos } from '@/components/media/DraftPhotos';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNewItem } from '@/hooks/details/useNewItem';
import type { MainRoutes, ScreenProps } from '@/navigation/types';
import { useService } from '@/store/config.store';
import { newItemTitle } from '@/utils/itemWords';
import { FieldGroups } from './FieldGroups';
import { ToolsOrHideKeyboard } from './Tool';

interface Props {
  service: ServiceConfig;
  params: MainRoutes['NewItem'];
}

function NewItemForm({ service, params }: Props) {
  const { t } = useTranslation();
  const { form, draftId, storeDraft, create, isSaving } = useNewItem(service, params);
  return (
    <Screen
      title={newItemTitle(service)}
      scroll
      footer={
        <ButtonRow>
          <ToolsOrHideKeyboard />
          <Button grow label={t('common.save')} loading={isSaving} onPress={create} />
        </ButtonRow>
      }
    >
      {service.photosOnCreate && service.grants.contribute.length > 0 && (
        <DraftPhotos draftId={draftId} storeDraft={storeDraft} />
      )}
      <FieldGroups form={form} isEditable={() => true} isSaving={isSaving} />
    </Screen>
  );
}

/** Details in create mode. */
export function NewItemScreen({ route: { params } }: ScreenProps<'NewItem'>) {
  const { t } = useTranslation();
  const service = useService(params.serviceId);
  if (service?.canCreate) return <NewItemForm service={service} params={params} />;
  return (
    <Screen title={newItemTitle(service)}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('details.cannotCreate')}
        message={t('details.cannotCreateHint')}
      />
    </Screen>
  );
}
