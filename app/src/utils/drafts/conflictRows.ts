import { type DataItem, type FieldDef, cleanValue } from '@pindocket/contract';
import { t } from '@/i18n';
import { formatValue } from '../format';
import type { ItemDraft } from './draft';

export interface ConflictRow {
  key: string;
  label: string;
  theirs: string;
  yours: string;
}

const shownIn = (item: DataItem, field: FieldDef) =>
  formatValue(field, item.values[field.key], item.lookupTitles[field.key]);

/** For an edit, the fields that both changed, or failing that the user's. For an action, all that changed. */
export function compareWithServer(draft: ItemDraft, theirs: DataItem, fields: readonly FieldDef[]) {
  const { base, values, titles } = draft;
  const theyChanged = ({ key }: FieldDef) => theirs.values[key] !== base.values[key];
  const row = (field: FieldDef, yours: string): ConflictRow => ({
    key: field.key,
    label: field.label,
    theirs: shownIn(theirs, field),
    yours,
  });

  if (draft.kind === 'action') {
    const rows = fields.filter(theyChanged).map((field) => row(field, shownIn(base, field)));
    if (theirs.status !== base.status) {
      const label = t('details.conflict.status');
      rows.unshift({ key: 'status', label, theirs: theirs.status, yours: base.status });
    }
    return { rows, note: t('details.conflict.actionHint') };
  }

  const clashing = draft.fields
    .filter(theyChanged)
    .filter(({ key }) => cleanValue(theirs.values[key]) !== cleanValue(values[key]));
  const rows = (clashing.length > 0 ? clashing : draft.fields).map((field) =>
    row(field, formatValue(field, values[field.key], titles[field.key])),
  );
  if (clashing.length === 0) return { rows, note: t('details.conflict.noClash') };
  const hasOthers = clashing.length < draft.fields.length;
  return { rows, note: t(`details.conflict.${hasOthers ? 'othersFine' : 'onlyYours'}`) };
}
