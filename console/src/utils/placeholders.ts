import { type FieldDef, type ServiceDef, isPeopleField } from '@pindocket/contract';
import type { Option } from './options';

export type SourceService = Pick<ServiceDef, 'id' | 'fields'>;

/** What a value may refer to in the place where it is written. */
export interface PlaceholderScope {
  /** The service of `$item`. */
  source?: SourceService;
  /** Nobody is there to be `$me`. */
  unattended?: boolean;
  failedCheck?: boolean;
}

const option = (value: string, label: string): Option => ({ value, label });

function fromItem(field: FieldDef, source: SourceService): Option[] {
  const isText = field.type === 'text';
  const alike = source.fields.filter(
    ({ type, lookupServiceId }) =>
      isText || (type === field.type && lookupServiceId === field.lookupServiceId),
  );
  return [
    ...(field.lookupServiceId === source.id ? [option('$item.id', 'The item itself')] : []),
    ...(isText
      ? [option('$item.title', 'The item’s title'), option('$item.id', 'The item’s ID')]
      : []),
    ...alike.map(({ key, label }) => option(`$item.${key}`, `The item’s ${label}`)),
  ];
}

export const placeholdersFor = (field: FieldDef, scope: PlaceholderScope): Option[] =>
  [
    isPeopleField(field) && !scope.unattended && [option('$me', 'The current user')],
    field.type === 'date' && [
      option('$today', 'Today'),
      option('$today+7', 'In 7 days'),
      option('$today+30', 'In 30 days'),
      option('$today-7', '7 days ago'),
    ],
    field.type === 'text' &&
      scope.failedCheck && [
        option('$check.text', 'The failed check'),
        option('$check.note', 'The check’s note'),
      ],
    scope.source && fromItem(field, scope.source),
  ].flatMap((options) => options || []);
