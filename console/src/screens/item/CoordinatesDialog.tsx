import { type DataItem, type GeoPoint, routes } from '@pindocket/contract';
import { request } from '@/api/client';
import { DialogForm } from '@/components/form/DialogForm';
import { NumberField } from '@/components/form/NumberField';
import { useDraft } from '@/hooks/useDraft';

interface Props {
  item: DataItem;
  onClose: () => void;
}

export function CoordinatesDialog({ item, onClose }: Props) {
  const draft = useDraft<{ location: Partial<GeoPoint> }>({ location: item.location ?? {} });
  const point = draft.bind.at('location');

  async function save() {
    const location = Object.keys(point.value).length > 0 ? (point.value as GeoPoint) : null;
    await request(routes.setLocation, { params: { id: item.id }, body: { location } });
    return location ? 'Coordinates saved' : 'Coordinates cleared';
  }

  return (
    <DialogForm
      title="Coordinates"
      submitLabel="Save"
      draft={draft}
      submit={save}
      onClose={onClose}
    >
      <NumberField label="Latitude" data-autofocus bind={point.at('lat')} />
      <NumberField
        label="Longitude"
        description="In decimal degrees. Empty both to clear them."
        bind={point.at('lng')}
      />
    </DialogForm>
  );
}
